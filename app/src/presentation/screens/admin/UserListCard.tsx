import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PagedRowGroup } from '../../components/PagedRowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { DeviceLabelSheet } from './DeviceLabelSheet';
import { UserRow } from './UserRow';
import { useUsers } from './useUsers';

export function UserListCard(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const query = useUsers();

  return (
    <PagedRowGroup
      title={t('users.title')}
      query={query}
      renderRow={user => <UserRow user={user} />}
    >
      <SettingsRow
        icon="account-plus-outline"
        title={t('users.add')}
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate('AddUser')}
      />
      <SettingsRow
        icon="qrcode"
        title={t('admin.label')}
        subtitle={t('admin.labelText')}
        onPress={() => openSheet(<DeviceLabelSheet />)}
      />
    </PagedRowGroup>
  );
}
