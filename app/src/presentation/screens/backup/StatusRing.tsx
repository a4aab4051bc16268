import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

const RING_SIZE = 96;
const STROKE_WIDTH = 6;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface StatusRingProps {
  icon: IconName;
  tone: Tone;
  /** From 0 to 1. */
  fraction: number;
}

/** Decorative: the status card states the same in text. */
export function StatusRing({ icon, tone, fraction }: StatusRingProps): React.JSX.Element {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={tone === 'warning' ? colors.accent : colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <IconTile isRound icon={icon} tone={tone} size={RING_SIZE - 4 * STROKE_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
