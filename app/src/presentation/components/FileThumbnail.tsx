import type { FileCategory, FileItem } from '@homestow/contract';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { DeviceImage } from './DeviceImage';
import { Icon, type IconName } from './Icon';

interface FileIcon {
  icon: IconName;
  tone: Tone;
}

export const FILE_ICONS: Record<FileCategory | 'directory', FileIcon> = {
  directory: { icon: 'folder', tone: 'warning' },
  photo: { icon: 'image-outline', tone: 'brand' },
  video: { icon: 'movie-open-outline', tone: 'danger' },
  music: { icon: 'music-note', tone: 'success' },
  document: { icon: 'file-document-outline', tone: 'brand' },
  other: { icon: 'file-outline', tone: 'brand' },
};

const MIME_TYPE_ICONS: [pattern: RegExp, icon: FileIcon][] = [
  [/\/pdf$/, { icon: 'file-pdf-box', tone: 'danger' }],
  [/spreadsheet|ms-excel|\/csv$/, { icon: 'file-table-outline', tone: 'success' }],
  [/presentation|ms-powerpoint/, { icon: 'presentation', tone: 'warning' }],
  [/\/zip$/, { icon: 'zip-box-outline', tone: 'brand' }],
];

function getFileIcon({ isFolder, mimeType, category }: FileItem): FileIcon {
  if (isFolder) {
    return FILE_ICONS.directory;
  }
  return MIME_TYPE_ICONS.find(([pattern]) => pattern.test(mimeType))?.[1] ?? FILE_ICONS[category];
}

interface FileThumbnailProps {
  file: FileItem;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  iconSize?: number;
}

/** The file's thumbnail over the icon of its type, which shows until the image has loaded. */
export function FileThumbnail({
  file,
  style,
  iconSize = 26,
}: FileThumbnailProps): React.JSX.Element {
  const { icon, tone } = getFileIcon(file);
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      <Icon name={icon} size={iconSize} color={file.isFolder ? 'accent' : tone} />
      {file.thumbnailUrl !== null && <DeviceImage path={file.thumbnailUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
