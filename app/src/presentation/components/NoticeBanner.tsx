import { StyleSheet, View } from 'react-native';
import { RADII, SPACE, type Tone } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const isActionBelow = isLargeText && !isFullWidth;
  const actionButton = action && <TextButton {...action} color={tone} />;
  return (
    <View style={[styles.banner, !isFullWidth && styles.rounded, { backgroundColor }]}>
      {!isLargeText && <Icon name={icon} size={20} color={tone} />}
      <View style={styles.text}>
        <View accessible role="alert" aria-live="polite">
          <ThemedText variant="label" color={tone}>
            {title}
          </ThemedText>
          {message !== undefined && <ThemedText variant="caption">{message}</ThemedText>}
        </View>
        {isActionBelow && <View style={styles.actionBelow}>{actionButton}</View>}
      </View>
      {actionButton && !isActionBelow && <View style={styles.actionBeside}>{actionButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  rounded: { borderRadius: RADII.md },
  text: { flex: 1 },
  actionBelow: { alignSelf: 'flex-start', marginLeft: -SPACE.sm },
  actionBeside: { maxWidth: '40%', margin: -SPACE.sm },
});
