import { View } from 'react-native';
import { RADII, type Tone } from '../constants/theme';
import { createThemedStyles, useColors } from '../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  label,
  tone = 'brand',
}: ProgressBarProps): React.JSX.Element {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  const percent = Math.round(Math.min(fraction || 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 8,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
