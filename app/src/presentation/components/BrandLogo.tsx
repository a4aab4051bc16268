import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../constants/theme';

const { brand, accent, surface } = LIGHT_COLORS;

/** A house whose floors are two drive bays. It is the same in both color schemes. */
export function BrandLogo({ size }: { size: number }): React.JSX.Element {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={brand} />
      <Path
        d="M48 20 73 41v33H23V41z"
        fill={surface}
        stroke={surface}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Rect x={29} y={45} width={38} height={11} rx={5.5} fill={brand} />
      <Rect x={29} y={60} width={38} height={11} rx={5.5} fill={brand} />
      <Circle cx={61} cy={50.5} r={2.8} fill={accent} />
      <Circle cx={61} cy={65.5} r={2.8} fill={accent} />
    </Svg>
  );
}
