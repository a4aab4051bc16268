import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { ThemedText } from '../../components/ThemedText';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDevice } from '../../hooks/useDevice';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/AppContext';
import { CorruptedFilesBanner } from '../integrity/CorruptedFilesBanner';
import { ProfileHeader } from './ProfileHeader';
import { SignOutRow } from './SignOutRow';
import { StorageCard } from './StorageCard';

export function MeScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().adapters.phoneInfo;
  const { profile } = useAccount();
  const isReadOnly = useIsReadOnly();
  const userQuery = useCurrentUser();
  const deviceQuery = useDevice();
  const usageQuery = useQuery({
    queryKey: ['files', 'usage'],
    queryFn: () => profile.getStorageUsage(),
  });
  const refreshProps = usePullToRefresh(() =>
    Promise.all([userQuery.refetch(), deviceQuery.refetch(), usageQuery.refetch()]),
  );
  const user = userQuery.data;

  return (
    <ScreenLayout isTab title={t('tabs.Me')}>
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {user && <ProfileHeader user={user} />}
        <CorruptedFilesBanner />
        <StorageCard usageQuery={usageQuery} device={deviceQuery.data} />
        <RowGroup>
          <SettingsRow
            icon="link-variant"
            title={t('shareLinks.title')}
            onPress={() => navigation.navigate('ShareLinks')}
          />
          {user?.role === 'owner' && (
            <SettingsRow
              icon="shield-crown-outline"
              title={t('admin.title')}
              subtitle={t('me.adminText')}
              onPress={() => navigation.navigate('Admin')}
            />
          )}
          <SettingsRow
            icon="key-outline"
            title={t('password.title')}
            isDisabled={isReadOnly}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SettingsRow
            icon="cellphone-lock"
            title={t('sessions.title')}
            onPress={() => navigation.navigate('Sessions')}
          />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
        </RowGroup>
        <ThemedText variant="caption" color="textSecondary" align="center">
          {t('me.version', { version: appVersion })}
        </ThemedText>
      </ScrollContent>
    </ScreenLayout>
  );
}
