import type { Circle } from '@homestow/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { IconTile } from '../../components/IconTile';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatActivityTime } from './format';
import { listStyles } from './list-styles';

function describeLatestPost(t: TFunction, { latestPost }: Circle): string {
  if (!latestPost) {
    return t('posts.emptyTitle');
  }
  const { authorUsername, text, itemCount } = latestPost;
  return text
    ? t('circles.latestText', { authorUsername, text })
    : t('circles.latestFiles', { authorUsername, count: itemCount });
}

interface CircleRowProps {
  circle: Circle;
  onPress(): void;
}

export function CircleRow({ circle, onPress }: CircleRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name, members, unreadCount, lastActivityAt } = circle;
  return (
    <Touchable onPress={() => onPress()} style={listStyles.item}>
      <SurfaceCard style={styles.card}>
        {!isLargeText && <IconTile isRound icon="account-group" size={52} />}
        <View style={styles.text}>
          <ThemedText variant="heading" numberOfLines={2}>
            {name}
          </ThemedText>
          <ThemedText color={unreadCount > 0 ? 'text' : 'textSecondary'} numberOfLines={1}>
            {describeLatestPost(t, circle)}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {t('circles.memberCount', { count: members.length })} ·{' '}
            {formatActivityTime(lastActivityAt)}
          </ThemedText>
        </View>
        {unreadCount > 0 && (
          <View aria-label={t('circles.unreadCount', { count: unreadCount })}>
            <CountBadge count={unreadCount} />
          </View>
        )}
      </SurfaceCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
