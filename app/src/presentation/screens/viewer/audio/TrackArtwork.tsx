import type { FileItem } from '@homestow/contract';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getLargeThumbnailPath } from '../../../../domain/image-paths';
import { DeviceImage } from '../../../components/DeviceImage';
import { LIGHT_COLORS, RADII } from '../../../constants/theme';

const GROOVE_RADII = [19, 23, 27, 31, 35];
// The record has the colors of the logo, which are the same in both schemes.
const { brand, text, accent, onMedia } = LIGHT_COLORS;

/** The track's cover art, or a drawn record where the file has none. */
export function TrackArtwork({ file, size }: { file: FileItem; size: number }): React.JSX.Element {
  return (
    <View aria-hidden style={[styles.frame, { borderRadius: Math.min(RADII.xl, size / 4) }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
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
      {file.thumbnailUrl !== null && <DeviceImage path={getLargeThumbnailPath(file)} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: brand } });
