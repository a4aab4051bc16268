import type { FileItem } from '@homestow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FooterBar } from '../../components/FooterBar';
import { ListEmptyState } from '../../components/ListEmptyState';
import { PagedList } from '../../components/PagedList';
import { useCircle, usePosts } from '../../hooks/useCircles';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import type { AccountScreenProps } from '../../navigation/route-params';
import { PickFilesSheet } from '../files/PickFilesSheet';
import { listStyles } from './list-styles';
import { MemberStrip } from './MemberStrip';
import { CommentPreview } from './posts/CommentPreview';
import { PostCard } from './posts/PostCard';
import { SendToCircleSheet } from './posts/SendToCircleSheet';
import { SharedContentLayout } from './SharedContentLayout';
import { useMarkCircleRead } from './useMarkCircleRead';

export function CircleDetailScreen({
  navigation,
  route,
}: AccountScreenProps<'CircleDetail'>): React.JSX.Element {
  const { circleId } = route.params;
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const circleQuery = useCircle(circleId);
  const postsQuery = usePosts(circleId);
  const [sentPostCount, setSentPostCount] = useState(0);
  useMarkCircleRead(circleId);

  function composePost(files: FileItem[]): void {
    openSheet(
      <SendToCircleSheet
        files={files}
        circleId={circleId}
        onDone={() => setSentPostCount(count => count + 1)}
      />,
    );
  }

  return (
    <SharedContentLayout
      resource="circles"
      query={circleQuery}
      title={circleQuery.data?.name ?? t('circles.fallbackTitle')}
      trailingActions={[
        {
          icon: 'cog-outline',
          label: t('circleMembers.open'),
          onPress: () => navigation.navigate('CircleMembers', { circleId }),
        },
      ]}
    >
      {circle => (
        <>
          <MemberStrip circle={circle} />
          {/* A new key returns the feed to its top, where the user's own post appears. */}
          <PagedList
            key={`${circleId}/${sentPostCount}`}
            query={postsQuery}
            contentContainerStyle={listStyles.content}
            renderItem={({ item }) => (
              <PostCard post={item}>
                <CommentPreview post={item} />
              </PostCard>
            )}
            emptyContent={
              <ListEmptyState
                icon="image-multiple-outline"
                title={t('posts.emptyTitle')}
                message={t('posts.emptyText')}
              />
            }
          />
          <FooterBar>
            <ActionButton
              icon="plus"
              label={t('posts.addFiles')}
              isDisabled={isReadOnly}
              onPress={() => openSheet(<PickFilesSheet onPick={composePost} />)}
            />
          </FooterBar>
        </>
      )}
    </SharedContentLayout>
  );
}
