import type { PostComment } from '@homestow/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/PagedList';
import { ThemedText } from '../../../components/ThemedText';
import { useComments, usePost } from '../../../hooks/useCircles';
import type { AccountScreenProps } from '../../../navigation/route-params';
import { listStyles } from '../list-styles';
import { SharedContentLayout } from '../SharedContentLayout';
import { useMarkCircleRead } from '../useMarkCircleRead';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostCard } from './PostCard';

export function PostDetailScreen({
  navigation,
  route,
}: AccountScreenProps<'PostDetail'>): React.JSX.Element {
  const { circleId, postId } = route.params;
  const { t } = useTranslation();
  const postQuery = usePost(postId);
  const commentsQuery = useComments(postId);
  useMarkCircleRead(circleId);

  const listRef = useRef<FlashListRef<PostComment>>(null);
  const [sentCommentId, setSentCommentId] = useState<string>();
  const isSentCommentListed = commentsQuery.data?.some(({ id }) => id === sentCommentId);
  useEffect(() => {
    if (isSentCommentListed) {
      listRef.current?.scrollToEnd();
    }
  }, [isSentCommentListed, sentCommentId]);

  return (
    <SharedContentLayout resource="posts" query={postQuery} title={t('posts.title')}>
      {post => {
        const postCard = <PostCard post={post} onDeleted={navigation.goBack} />;
        return (
          <>
            <PagedList
              ref={listRef}
              query={commentsQuery}
              contentContainerStyle={listStyles.content}
              ListHeaderComponent={postCard}
              renderItem={({ item }) => <CommentRow comment={item} />}
              emptyContent={
                <>
                  {postCard}
                  <ThemedText color="textSecondary" align="center">
                    {t('comments.empty')}
                  </ThemedText>
                </>
              }
            />
            <CommentComposer
              key={postId}
              postId={postId}
              onSent={({ id }) => setSentCommentId(id)}
            />
          </>
        );
      }}
    </SharedContentLayout>
  );
}
