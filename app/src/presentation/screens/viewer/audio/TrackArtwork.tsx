import Svg, { Circle, Rect } from 'react-native-svg';
import { LIGHT_COLORS, RADII } from '../../../constants/theme';

const GROOVE_RADII = [19, 23, 27, 31, 35];

/** A record in the colors of the logo, which are the same in both schemes. */
export function TrackArtwork({ size }: { size: number }): React.JSX.Element {
  const { brand, text, accent, onMedia } = LIGHT_COLORS;
  const cornerRadius = Math.min(24, (100 * RADII.xl) / size);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Rect x={-50} y={-50} width={100} height={100} rx={cornerRadius} fill={brand} />
      <Circle r={39} fill={text} />
      {GROOVE_RADII.map(radius => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={onMedia}
          strokeOpacity={0.16}
          strokeWidth={0.4}
        />
      ))}
      <Circle r={13} fill={accent} />
      <Circle r={1.8} fill={text} />
    </Svg>
  );
}
