import type { Circle } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '../../components/IconButton';
import { ListEmptyState } from '../../components/ListEmptyState';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useCircles } from '../../hooks/useCircles';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { CircleRow } from './CircleRow';
import { CreateCircleSheet } from './CreateCircleSheet';
import { JoinCircleSheet } from './JoinCircleSheet';
import { listStyles } from './list-styles';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

export function CirclesScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const circlesQuery = useCircles();

  function openCircle(circle: Circle): void {
    navigation.navigate('CircleDetail', { circleId: circle.id });
  }

  const createAction: IconButtonProps = {
    icon: 'plus',
    label: t('circles.create'),
    isDisabled: isReadOnly,
    onPress: () => openSheet(<CreateCircleSheet onCreated={openCircle} />),
  };
  const joinAction: IconButtonProps = {
    icon: 'qrcode-scan',
    label: t('circles.join'),
    isDisabled: isReadOnly,
    onPress: () => openSheet(<JoinCircleSheet onJoined={openCircle} />),
  };
  const hasCircles = Boolean(circlesQuery.data?.length);

  return (
    <ScreenLayout
      isTab
      title={t('tabs.Circles')}
      trailingActions={hasCircles ? [joinAction, createAction] : []}
    >
      <PagedList
        query={circlesQuery}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={NotificationPermissionBanner}
        renderItem={({ item }) => <CircleRow circle={item} onPress={() => openCircle(item)} />}
        emptyContent={
          <ListEmptyState
            icon="account-group-outline"
            title={t('circles.emptyTitle')}
            message={t('circles.emptyText')}
            action={createAction}
            secondaryAction={joinAction}
          />
        }
      />
    </ScreenLayout>
  );
}
