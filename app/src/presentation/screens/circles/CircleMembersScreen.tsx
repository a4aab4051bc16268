import type { Circle } from '@homestow/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { useCircle } from '../../hooks/useCircles';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { AccountScreenProps } from '../../navigation/route-params';
import { useAccount } from '../../providers/AccountProvider';
import { MemberRow } from './MemberRow';
import { SharedContentLayout } from './SharedContentLayout';

function describeLeaving(t: TFunction, circle: Circle, userId: string): string {
  const successor = circle.members.find(member => member.id !== userId);
  if (!successor) {
    return t('circleMembers.leaveAsLastText');
  }
  return circle.creatorId === userId
    ? t('circleMembers.leaveAsCreatorText', { username: successor.username })
    : t('circleMembers.leaveText');
}

export function CircleMembersScreen({
  navigation,
  route,
}: AccountScreenProps<'CircleMembers'>): React.JSX.Element {
  const { t } = useTranslation();
  const { circles, userId } = useAccount();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const circleQuery = useCircle(route.params.circleId);
  const refreshProps = usePullToRefresh(circleQuery.refetch);

  function confirmLeaving(circle: Circle): void {
    openSheet(
      <ConfirmSheet
        title={t('circleMembers.leaveTitle', { name: circle.name })}
        message={describeLeaving(t, circle, userId)}
        confirmLabel={t('circleMembers.leave')}
        onConfirm={() => circles.removeMember(circle.id, userId).then(() => navigation.popToTop())}
      />,
    );
  }

  function confirmDeletion(circle: Circle): void {
    openSheet(
      <ConfirmSheet
        title={t('circleMembers.deleteTitle', { name: circle.name })}
        message={t('circleMembers.deleteText')}
        confirmLabel={t('circleMembers.delete')}
        onConfirm={() => circles.deleteCircle(circle.id).then(() => navigation.popToTop())}
      />,
    );
  }

  return (
    <SharedContentLayout resource="circles" query={circleQuery} title={t('circleMembers.title')}>
      {circle => (
        <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
          <RowGroup title={t('circleMembers.capacity', { count: circle.members.length })}>
            <SettingsRow
              icon="account-plus-outline"
              title={t('circleInvitation.inviteMembers')}
              onPress={() => navigation.navigate('CircleInvitation', route.params)}
            />
            {circle.members.map(member => (
              <MemberRow key={member.id} circle={circle} member={member} />
            ))}
          </RowGroup>
          <RowGroup>
            <SettingsRow
              icon="exit-to-app"
              tone="danger"
              title={t('circleMembers.leave')}
              isDisabled={isReadOnly}
              onPress={() => confirmLeaving(circle)}
            />
            {circle.creatorId === userId && (
              <SettingsRow
                icon="trash-can-outline"
                tone="danger"
                title={t('circleMembers.delete')}
                isDisabled={isReadOnly}
                onPress={() => confirmDeletion(circle)}
              />
            )}
          </RowGroup>
        </ScrollContent>
      )}
    </SharedContentLayout>
  );
}
