import type { PostComment } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useIsReadOnly } from '../../../hooks/useConnection';
import { useOverlay } from '../../../hooks/useOverlay';
import { useAccount } from '../../../providers/AccountProvider';
import { formatActivityTime } from '../format';
import { listStyles } from '../list-styles';

export function CommentRow({ comment }: { comment: PostComment }): React.JSX.Element {
  const { t } = useTranslation();
  const { circles, userId } = useAccount();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={t('comments.deleteTitle')}
        message={t('comments.deleteText')}
        confirmLabel={t('comments.delete')}
        onConfirm={() => circles.deleteComment(comment.id)}
      />,
    );
  }

  return (
    <View style={[listStyles.item, styles.row]}>
      <UserAvatar username={comment.authorUsername} size={36} />
      <View style={styles.text}>
        <ThemedText variant="caption" color="textSecondary">
          <ThemedText variant="label">{comment.authorUsername}</ThemedText> ·{' '}
          {formatActivityTime(comment.createdAt)}
        </ThemedText>
        <ThemedText selectable>{comment.text}</ThemedText>
      </View>
      {comment.authorId === userId && (
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('comments.delete')}
          isDisabled={isReadOnly}
          onPress={confirmDeletion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
