import type { CirclePost } from '@homestow/contract';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { SPACE } from '../../../constants/theme';
import { useOverlay } from '../../../hooks/useOverlay';
import { formatDateTime } from '../../../i18n/format';
import { listStyles } from '../list-styles';
import { PostItems } from './PostItems';
import { usePostActions } from './usePostActions';

interface PostCardProps extends PropsWithChildren {
  post: CirclePost;
  onDeleted?(): void;
}

/** `children` is the card's footer. */
export function PostCard({ post, onDeleted, children }: PostCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const actions = usePostActions(post, onDeleted);
  const { authorUsername: username, createdAt, text } = post;
  return (
    <SurfaceCard style={[listStyles.item, styles.card]}>
      <View style={styles.header}>
        <UserAvatar username={username} />
        <View style={styles.author}>
          <ThemedText variant="bodyStrong" numberOfLines={1}>
            {username}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {formatDateTime(createdAt)}
          </ThemedText>
        </View>
        {actions.length > 0 && (
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            label={t('posts.menu', { username })}
            onPress={() =>
              openSheet(
                <ActionSheet title={t('posts.menuTitle', { username })} actions={actions} />,
              )
            }
          />
        )}
      </View>
      {text !== '' && (
        <ThemedText selectable style={styles.text}>
          {text}
        </ThemedText>
      )}
      <PostItems post={post} />
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingVertical: SPACE.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  author: { flex: 1 },
  text: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
