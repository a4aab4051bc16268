import type { Circle, CircleMember } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { SettingsRow } from '../../components/SettingsRow';
import { UserAvatar } from '../../components/UserAvatar';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { formatDate } from '../../i18n/format';
import { useAccount } from '../../providers/AccountProvider';

interface MemberRowProps {
  circle: Circle;
  member: CircleMember;
}

export function MemberRow({ circle, member }: MemberRowProps): React.JSX.Element {
  const { username, joinedAt } = member;
  const { t } = useTranslation();
  const { circles, userId } = useAccount();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const isSelf = member.id === userId;

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        title={t('circleMembers.removeTitle', { username })}
        message={t('circleMembers.removeText')}
        confirmLabel={t('circleMembers.removeConfirm')}
        onConfirm={() => circles.removeMember(circle.id, member.id)}
      />,
    );
  }

  return (
    <SettingsRow
      icon={<UserAvatar username={username} />}
      title={isSelf ? t('circleMembers.self', { username }) : username}
      subtitle={
        member.id === circle.creatorId
          ? t('circleMembers.creator')
          : t('circleMembers.joined', { date: formatDate(joinedAt) })
      }
      trailingContent={
        circle.creatorId === userId &&
        !isSelf && (
          <IconButton
            icon="account-remove-outline"
            color="textSecondary"
            label={t('circleMembers.remove', { username })}
            isDisabled={isReadOnly}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}
