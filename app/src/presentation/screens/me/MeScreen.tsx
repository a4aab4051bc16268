import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { RowGroup } from '../../components/RowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatBytes } from '../../i18n/format';

export function MeScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  const user = userQuery.data;

  return (
    <ScreenLayout isTab title={t('tabs.Me')}>
      <ScrollContent>
        {user ? (
          <RowGroup>
            <SettingsRow
              icon="account"
              title={user.username}
              subtitle={t('me.usedSpace', { size: formatBytes(user.usedBytes) })}
            />
          </RowGroup>
        ) : (
          <QueryPlaceholder query={userQuery} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
