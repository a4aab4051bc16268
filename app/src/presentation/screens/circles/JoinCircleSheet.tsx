import { joinCircleSchema, parseCircleInvitation, type Circle } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { getFailureReason, type FailureReason } from '../../../domain/errors';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { FormField } from '../../components/FormField';
import { QrScanSheet } from '../../components/QrScanSheet';
import { SubmitButton } from '../../components/SubmitButton';
import { CODE_INPUT_PROPS } from '../../constants/input-props';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { describeError } from '../../i18n/error-text';
import { useAccount } from '../../providers/AccountProvider';

interface JoinCircleSheetProps {
  onJoined(circle: Circle): void;
}

export function JoinCircleSheet({ onJoined }: JoinCircleSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { circles, connection } = useAccount();
  const { openSheet, closeSheet } = useOverlay();
  const errorTexts: Partial<Record<FailureReason, string>> = t('circles.joinErrors', {
    returnObjects: true,
  });

  async function joinCircle({ inviteCode }: { inviteCode: string }): Promise<void> {
    const circle = await circles.joinCircle(inviteCode);
    closeSheet();
    onJoined(circle);
  }

  async function handleScan(text: string): Promise<string | null> {
    const invitation = parseCircleInvitation(text);
    if (!invitation) {
      return t('circles.notAnInvitation');
    }
    if (invitation.deviceCode !== connection.store.getState().device.deviceCode) {
      return t('circles.otherDevice');
    }
    try {
      await joinCircle(invitation);
      return null;
    } catch (error) {
      return errorTexts[getFailureReason(error)] ?? describeError(t, error);
    }
  }

  const form = useSchemaForm({
    initialValues: { inviteCode: '' },
    schema: joinCircleSchema,
    errorTexts,
    onSubmit: joinCircle,
  });

  return (
    <BottomSheet title={t('circles.join')}>
      <FormField
        form={form}
        name="inviteCode"
        label={t('circles.inviteCode')}
        hint={t('circles.inviteCodeHint')}
        {...CODE_INPUT_PROPS}
      />
      <SubmitButton form={form} label={t('circles.joinSubmit')} />
      <ActionButton
        variant="secondary"
        icon="qrcode-scan"
        label={t('circles.scan')}
        onPress={() =>
          openSheet(
            <QrScanSheet
              title={t('circles.scan')}
              hint={t('circles.scanHint')}
              onScan={handleScan}
            />,
          )
        }
      />
    </BottomSheet>
  );
}
