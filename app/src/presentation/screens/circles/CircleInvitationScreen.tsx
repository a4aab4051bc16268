import { formatCircleInvitation } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QrCodeCard } from '../../components/QrCodeCard';
import { ScrollContent } from '../../components/ScrollContent';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ThemedText } from '../../components/ThemedText';
import { useCircle } from '../../hooks/useCircles';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import type { AccountScreenProps } from '../../navigation/route-params';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/AppContext';
import { SharedContentLayout } from './SharedContentLayout';

export function CircleInvitationScreen({
  route,
}: AccountScreenProps<'CircleInvitation'>): React.JSX.Element {
  const { circleId } = route.params;
  const { t } = useTranslation();
  const { clipboard } = useServices().adapters;
  const { circles, connection, userId } = useAccount();
  const { openSheet, showMessage } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const deviceCode = useStore(connection.store, state => state.device.deviceCode);
  const circleQuery = useCircle(circleId);

  function copyCode(inviteCode: string): void {
    clipboard.copyText(inviteCode);
    showMessage(t('circleInvitation.copied'));
  }

  function confirmRegeneration(): void {
    openSheet(
      <ConfirmSheet
        title={t('circleInvitation.regenerateTitle')}
        message={t('circleInvitation.regenerateText')}
        confirmLabel={t('circleInvitation.regenerateConfirm')}
        onConfirm={() => circles.regenerateInviteCode(circleId)}
      />,
    );
  }

  return (
    <SharedContentLayout resource="circles" query={circleQuery} title={t('circleInvitation.title')}>
      {({ name, inviteCode, creatorId }) => (
        <ScrollContent>
          <SurfaceCard>
            <ThemedText variant="title" align="center">
              {name}
            </ThemedText>
            <QrCodeCard
              value={formatCircleInvitation({ deviceCode, inviteCode })}
              label={t('circleInvitation.qrLabel')}
              code={inviteCode}
            />
            <ThemedText color="textSecondary" align="center">
              {t('circleInvitation.explanation')}
            </ThemedText>
          </SurfaceCard>
          <ActionButton
            icon="content-copy"
            label={t('circleInvitation.copy')}
            onPress={() => copyCode(inviteCode)}
          />
          {creatorId === userId && (
            <ActionButton
              variant="secondary"
              icon="refresh"
              label={t('circleInvitation.regenerate')}
              isDisabled={isReadOnly}
              onPress={confirmRegeneration}
            />
          )}
          <ThemedText variant="caption" color="textSecondary" align="center">
            {t('circleInvitation.accountNeeded')}
          </ThemedText>
        </ScrollContent>
      )}
    </SharedContentLayout>
  );
}
