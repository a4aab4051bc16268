import type { SessionSummary } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { PagedRowGroup } from '../../components/PagedRowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { ThemedText } from '../../components/ThemedText';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatDate, formatDateTime } from '../../i18n/format';
import { useAccount } from '../../providers/AccountProvider';

function SessionRow({ session }: { session: SessionSummary }): React.JSX.Element {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const model = session.clientModel ?? t('sessions.unknownModel');

  function confirmRevocation(): void {
    openSheet(
      <ConfirmSheet
        title={t('sessions.revokeTitle', { model })}
        message={t('sessions.revokeText')}
        confirmLabel={t('me.signOut')}
        onConfirm={() => profile.revokeSession(session.id)}
      />,
    );
  }

  if (session.isCurrent) {
    return (
      <SettingsRow
        icon="cellphone-check"
        tone="success"
        title={model}
        subtitle={t('sessions.current')}
      />
    );
  }
  return (
    <SettingsRow
      icon="cellphone"
      title={model}
      subtitle={t('sessions.activity', {
        lastActiveDate: formatDate(session.lastActiveAt),
        signInTime: formatDateTime(session.createdAt),
      })}
      trailingContent={
        <IconButton
          icon="logout"
          color="danger"
          label={t('sessions.revoke', { model })}
          isDisabled={isReadOnly}
          onPress={confirmRevocation}
        />
      }
    />
  );
}

export function SessionsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const query = usePagedQuery(['account', 'sessions'], cursor => profile.listSessions(cursor));
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <ScreenLayout title={t('sessions.title')}>
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <ThemedText color="textSecondary">{t('sessions.explanation')}</ThemedText>
        <PagedRowGroup query={query} renderRow={session => <SessionRow session={session} />} />
      </ScrollContent>
    </ScreenLayout>
  );
}
