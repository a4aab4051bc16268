import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useDevice } from '../../hooks/useDevice';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAccount } from '../../providers/AccountProvider';
import { DeviceStatusCard } from './DeviceStatusCard';
import { DiskUsageCard } from './DiskUsageCard';
import { DurabilityCard } from './DurabilityCard';
import { RemoteAccessCard } from './RemoteAccessCard';
import { UserListCard } from './UserListCard';

export function AdminScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { queryCache } = useAccount();
  const deviceQuery = useDevice();
  const refreshProps = usePullToRefresh(() => queryCache.invalidateTopic('device'));
  const device = deviceQuery.data;

  return (
    <ScreenLayout title={t('admin.title')}>
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {device ? (
          <>
            <DiskUsageCard device={device} />
            <DeviceStatusCard device={device} />
            <UserListCard />
            <DurabilityCard device={device} />
            <RemoteAccessCard device={device} />
          </>
        ) : (
          <QueryPlaceholder query={deviceQuery} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
