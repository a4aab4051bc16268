import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACE, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';
import { ThemedText } from './ThemedText';

interface NoticeBannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: TextButtonProps;
  /** Square corners, for a banner that spans the screen under the header. */
  isFullWidth?: boolean;
}

export function NoticeBanner({
  tone,
  icon,
  title,
  message,
  action,
  isFullWidth,
}: NoticeBannerProps): React.JSX.Element {
  const backgroundColor = useColors()[`${tone}Tint`];
  // A banner under the header does not scroll, so large text must leave room for the screen.
  const maxFontSizeMultiplier = isFullWidth ? 1.4 : undefined;
  return (
    <View style={[styles.banner, !isFullWidth && styles.rounded, { backgroundColor }]}>
      <Icon name={icon} size={20} color={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        <ThemedText variant="label" color={tone} maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText variant="caption" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {message}
          </ThemedText>
        )}
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} color={tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  rounded: { borderRadius: RADII.md },
  text: { flex: 1 },
  action: { maxWidth: '40%' },
});
