import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADII, SPACE } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createThemedStyles } from '../hooks/useTheme';
import { describeFile } from '../i18n/file-text';
import { FileThumbnail } from './FileThumbnail';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface FileRowProps {
  file: FileItem;
  onPress(): void;
  onLongPress?(): void;
  /** Shows the menu button, outside selection mode. */
  onMenuPress?(): void;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Lays the item out as a card of a grid. */
  isTile?: boolean;
  /** Replaces the date. */
  detail?: string;
}

export function FileRow({
  file,
  onPress,
  onLongPress,
  onMenuPress,
  isSelected,
  isDisabled,
  isTile,
  detail,
}: FileRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const tileStyles = useTileStyles();
  const styles = isTile ? tileStyles : rowStyles;
  const isLargeText = useIsLargeText();
  const isSelecting = isSelected !== undefined;
  const description = describeFile(t, file, detail);
  // The menu button is a sibling: a screen reader cannot reach a button inside another one.
  return (
    <View style={[styles.container, isSelected && styles.selected]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={file.name}
        accessibilityHint={description}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={styles.content}
      >
        <FileThumbnail file={file} style={styles.thumbnail} iconSize={isTile ? 48 : undefined} />
        <View style={styles.text}>
          <ThemedText
            variant="bodyStrong"
            numberOfLines={isLargeText ? 2 : 1}
            // Android truncates a text of several lines only at its end.
            ellipsizeMode={isLargeText ? 'tail' : 'middle'}
            style={isTile && tileStyles.name}
          >
            {file.name}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {description}
          </ThemedText>
        </View>
        {isSelecting && (
          <View style={styles.accessory}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'brand' : 'controlBorder'}
            />
          </View>
        )}
      </Touchable>
      {onMenuPress && !isSelecting && (
        <View style={styles.accessory}>
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            label={t('files.itemMenu', { name: file.name })}
            onPress={onMenuPress}
          />
        </View>
      )}
    </View>
  );
}

const TILE_THUMBNAIL_HEIGHT = 116;

const ACCESSORY_STYLE = {
  position: 'absolute',
  width: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const useRowStyles = createThemedStyles(colors => ({
  container: { justifyContent: 'center', backgroundColor: colors.surface },
  selected: { backgroundColor: colors.brandTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SPACE.md,
    paddingRight: MIN_TOUCH_SIZE + SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  thumbnail: { width: 52, height: 52, borderRadius: RADII.md },
  text: { flex: 1 },
  accessory: { ...ACCESSORY_STYLE, top: 0, bottom: 0, right: SPACE.sm },
}));

const useTileStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    margin: SPACE.xs + 2,
    borderRadius: RADII.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  selected: { borderColor: colors.brand },
  content: { flexGrow: 1 },
  thumbnail: { height: TILE_THUMBNAIL_HEIGHT, borderRadius: RADII.lg - 2 },
  text: { padding: SPACE.sm },
  name: { marginRight: SPACE.lg },
  accessory: {
    ...ACCESSORY_STYLE,
    top: TILE_THUMBNAIL_HEIGHT - SPACE.xs,
    right: -SPACE.xs,
    height: MIN_TOUCH_SIZE,
  },
}));
