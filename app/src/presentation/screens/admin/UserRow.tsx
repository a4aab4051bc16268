import type { User } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { isQuotaNearlyUsed } from '../../../domain/free-space';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { SettingsRow } from '../../components/SettingsRow';
import { UserAvatar } from '../../components/UserAvatar';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { formatBytes } from '../../i18n/format';
import { QuotaSheet } from './QuotaSheet';
import { RemoveUserSheet } from './RemoveUserSheet';

export function UserRow({ user }: { user: User }): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const { username, usedBytes, quotaBytes } = user;
  const isOwner = user.role === 'owner';
  const used = formatBytes(usedBytes);

  const quotaAction: SheetAction = {
    icon: 'chart-donut',
    label: t('users.changeQuota'),
    isDisabled: isReadOnly,
    onPress: () => openSheet(<QuotaSheet user={user} />),
  };
  const removeAction: SheetAction = {
    icon: 'account-remove-outline',
    label: t('users.remove'),
    isDestructive: true,
    isDisabled: isReadOnly,
    onPress: () => openSheet(<RemoveUserSheet user={user} />),
  };
  const actions = isOwner ? [quotaAction] : [quotaAction, removeAction];

  return (
    <SettingsRow
      icon={<UserAvatar username={username} />}
      title={isOwner ? t('users.you', { username }) : username}
      subtitle={
        quotaBytes === null
          ? t('usage.usedWithoutLimit', { used })
          : t('usage.usedOfLimit', { used, limit: formatBytes(quotaBytes) })
      }
      onPress={() => openSheet(<ActionSheet title={username} actions={actions} />)}
    >
      {quotaBytes !== null && (
        <ProgressBar
          fraction={usedBytes / quotaBytes}
          label={t('users.usageLabel')}
          tone={isQuotaNearlyUsed(user) ? 'danger' : 'brand'}
        />
      )}
    </SettingsRow>
  );
}
