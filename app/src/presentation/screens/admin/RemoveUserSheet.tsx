import type { User } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useOverlay } from '../../hooks/useOverlay';
import { formatBytes } from '../../i18n/format';
import { useAccount } from '../../providers/AccountProvider';
import { useUsers } from './useUsers';

export function RemoveUserSheet({ user }: { user: User }): React.JSX.Element {
  const { t } = useTranslation();
  const { admin } = useAccount();
  const { showMessage } = useOverlay();
  // This refetches the list, so the size includes what was uploaded while Admin was open.
  const { id, username, usedBytes } = useUsers().data?.find(item => item.id === user.id) ?? user;
  const size = formatBytes(usedBytes);

  async function removeUser(): Promise<void> {
    await admin.removeUser(id);
    showMessage(t('users.removed', { username }));
  }

  return (
    <ConfirmSheet
      title={t('users.removeTitle', { username })}
      message={t('users.removeText', { username, size })}
      confirmLabel={t('users.removeConfirm', { size })}
      onConfirm={removeUser}
    />
  );
}
