import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLargeThumbnailPath } from '../../../../domain/image-paths';
import { DeviceImage } from '../../../components/DeviceImage';
import { FileThumbnail } from '../../../components/FileThumbnail';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';
import { describeMediaTile } from '../../../i18n/file-text';

const TILE_GAP = 2;
const MAX_LARGE_TILES_PER_ROW = 2;
const FULL_WIDTH_ASPECT_RATIO = 3 / 2;

interface PhotoMosaicProps {
  rows: FileItem[][];
  onFilePress(file: FileItem): void;
}

export function PhotoMosaic({ rows, onFilePress }: PhotoMosaicProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.mosaic}>
      {rows.map((files, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, { aspectRatio: Math.max(files.length, FULL_WIDTH_ASPECT_RATIO) }]}
        >
          {files.map(file => (
            <Touchable
              key={file.id}
              aria-label={file.name}
              accessibilityHint={describeMediaTile(t, file)}
              onPress={() => onFilePress(file)}
              style={styles.tile}
            >
              <FileThumbnail file={file} style={styles.thumbnail} />
              {files.length <= MAX_LARGE_TILES_PER_ROW && file.thumbnailUrl !== null && (
                <DeviceImage path={getLargeThumbnailPath(file)} />
              )}
              {file.category === 'video' && (
                <View style={styles.playBadge}>
                  <Icon name="play" color="onMedia" />
                </View>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mosaic: {
    gap: TILE_GAP,
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.sm,
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
  row: { width: '100%', flexDirection: 'row', gap: TILE_GAP },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { position: 'absolute', inset: 0 },
  playBadge: { padding: SPACE.sm, borderRadius: RADII.pill, backgroundColor: colors.scrim },
}));
