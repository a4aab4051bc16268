import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListEmptyState } from '../../../components/ListEmptyState';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { useCircles } from '../../../hooks/useCircles';
import { useOverlay } from '../../../hooks/useOverlay';
import { CreateCircleSheet } from '../CreateCircleSheet';
import { PostForm, type PostFormProps } from './PostForm';

export function SendToCircleSheet(props: Omit<PostFormProps, 'circles'>): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const circlesQuery = useCircles();
  const { data: circles, isFetching } = circlesQuery;

  function renderContent(): React.JSX.Element {
    if (circles?.length) {
      return <PostForm {...props} circles={circles} />;
    }
    if (!circles || isFetching) {
      return <QueryPlaceholder query={circlesQuery} />;
    }
    const reopenSheet = (): void => openSheet(<SendToCircleSheet {...props} />);
    return (
      <ListEmptyState
        icon="account-group-outline"
        title={t('circles.emptyTitle')}
        message={t('circles.emptyText')}
        action={{
          icon: 'plus',
          label: t('circles.create'),
          onPress: () => openSheet(<CreateCircleSheet onCreated={reopenSheet} />),
        }}
      />
    );
  }

  const title = t(props.circleId ? 'posts.newPost' : 'posts.sendToCircle');
  return <BottomSheet title={title}>{renderContent()}</BottomSheet>;
}
