import type { FileItem } from '@homestow/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TileFrame } from '../../../domain/day-mosaic';
import { getLargeThumbnailPath } from '../../../domain/image-paths';
import { DeviceImage } from '../../components/DeviceImage';
import { FILE_ICONS } from '../../components/FileThumbnail';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { describeMediaTile } from '../../i18n/file-text';
import { formatDuration } from '../../i18n/format-media';

/** A wider tile shows the small thumbnail only until the drive has rendered the large one. */
const MAX_SMALL_TILE_WIDTH = 150;

interface PhotoTileProps extends TileFrame {
  file: FileItem;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen(file: FileItem, photoIndex: number): void;
  onToggle(file: FileItem): void;
}

function PhotoTileView({
  file,
  photoIndex,
  isSelected,
  onOpen,
  onToggle,
  ...frame
}: PhotoTileProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const { thumbnailUrl, durationSeconds } = file;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={file.name}
      accessibilityHint={describeMediaTile(t, file)}
      aria-checked={isSelected}
      onPress={() => (isSelecting ? onToggle(file) : onOpen(file, photoIndex))}
      onLongPress={() => onToggle(file)}
      style={[styles.tile, frame]}
    >
      <View style={[styles.picture, isSelected && styles.selectedPicture]}>
        {thumbnailUrl === null ? (
          <Icon name={FILE_ICONS[file.category].icon} size={32} color="textSecondary" />
        ) : (
          <>
            <DeviceImage path={thumbnailUrl} />
            {frame.width > MAX_SMALL_TILE_WIDTH && (
              <DeviceImage path={getLargeThumbnailPath(file)} />
            )}
          </>
        )}
        {file.category === 'video' && (
          <View style={styles.videoBadge}>
            <Icon name="play" size={14} color="onMedia" />
            {durationSeconds !== null && (
              <ThemedText variant="tiny" color="onMedia" maxFontSizeMultiplier={1.5}>
                {formatDuration(durationSeconds)}
              </ThemedText>
            )}
          </View>
        )}
      </View>
      {isSelecting && (
        <View style={[styles.checkmark, isSelected && styles.selectedCheckmark]}>
          {isSelected && <Icon name="check-bold" size={14} color="onBrand" />}
        </View>
      )}
    </Touchable>
  );
}

export const PhotoTile = memo(PhotoTileView);

const useStyles = createThemedStyles(colors => ({
  tile: { position: 'absolute', backgroundColor: colors.border },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  selectedPicture: { margin: SPACE.md, borderRadius: RADII.md },
  videoBadge: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaScrim,
  },
  checkmark: {
    position: 'absolute',
    left: SPACE.sm,
    top: SPACE.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.onMedia,
    boxShadow: `0 0 3px ${colors.mediaScrim}`,
  },
  selectedCheckmark: { backgroundColor: colors.brand },
}));
