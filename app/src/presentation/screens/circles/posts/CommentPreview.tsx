import type { CirclePost } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/theme';

/** The last comments of a post in the feed. It opens the post with all of them. */
export function CommentPreview({ post }: { post: CirclePost }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: postId, circleId, commentCount, latestComments } = post;
  const label = commentCount > 0 ? t('comments.count', { count: commentCount }) : t('comments.add');
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('PostDetail', { circleId, postId })}
      style={styles.preview}
    >
      {latestComments.map(({ id, authorUsername, text }) => (
        <ThemedText key={id} numberOfLines={2}>
          <ThemedText variant="bodyStrong">{authorUsername}</ThemedText> {text}
        </ThemedText>
      ))}
      <View style={styles.action}>
        <Icon name="comment-outline" size={20} color="brand" />
        <ThemedText variant="bodyStrong" color="brand">
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 2, paddingHorizontal: SPACE.md },
  action: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
