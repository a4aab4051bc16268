import { SECOND_MS } from '@homestow/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocalNotification } from '../../domain/adapters/local-notifier';
import { RADII, SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const DURATION_MS = 6 * SECOND_MS;

const TARGET_ICONS = {
  backup: { icon: 'shield-alert-outline', tone: 'warning' },
  circle: { icon: 'account-group', tone: 'brand' },
} as const;

interface LiveNotificationBannerProps {
  notification: LocalNotification;
  onPress(): void;
  onDismiss(): void;
}

/** Floats over the header for a few seconds. */
export function LiveNotificationBanner({
  notification: { title, body, target },
  onPress,
  onDismiss,
}: LiveNotificationBannerProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [title, body, onDismiss]);

  return (
    <Animated.View entering={FadeInUp.duration(180)} style={[styles.banner, { top, left, right }]}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <IconTile isRound {...TARGET_ICONS[target.screen]} />
        <View style={styles.text}>
          <FontScaleLimit>
            <ThemedText variant="bodyStrong" color="surface" numberOfLines={1}>
              {title}
            </ThemedText>
            <ThemedText variant="caption" color="surface" numberOfLines={2}>
              {body}
            </ThemedText>
          </FontScaleLimit>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="surface"
        label={t('notifications.dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACE.sm,
    paddingRight: SPACE.xs,
    borderRadius: RADII.lg,
    backgroundColor: colors.text,
    boxShadow: '0 6px 16px rgba(15, 23, 42, 0.3)',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1 },
}));
