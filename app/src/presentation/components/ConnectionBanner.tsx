import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '../hooks/useConnection';
import { useAccount } from '../providers/AccountProvider';
import { NoticeBanner } from './NoticeBanner';

export function ConnectionBanner(): React.ReactNode {
  const { t } = useTranslation();
  const { connection } = useAccount();
  const status = useConnectionStatus();
  const retry = useMutation({ mutationFn: () => connection.reconnect() });

  switch (status) {
    case 'offline':
      return (
        <NoticeBanner
          isFullWidth
          tone="danger"
          icon="lan-disconnect"
          title={t('connection.offline')}
          message={t('connection.readOnly')}
          action={{ label: t('common.retry'), onPress: retry.mutate, isDisabled: retry.isPending }}
        />
      );
    case 'phone_offline':
      return (
        <NoticeBanner
          isFullWidth
          tone="warning"
          icon="wifi-off"
          title={t('connection.phone_offline')}
          message={t('connection.readOnly')}
        />
      );
    case 'remote':
      return <NoticeBanner isFullWidth tone="brand" icon="earth" title={t('connection.remote')} />;
    default:
      return null;
  }
}
