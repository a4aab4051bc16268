import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { FILE_ICONS } from '../../components/FileThumbnail';
import { SettingsRow } from '../../components/SettingsRow';
import { SheetRows } from '../../components/SheetRows';
import { formatBytes, formatDateTime } from '../../i18n/format';
import { formatCaptureDate, formatCaptureTime, formatDuration } from '../../i18n/format-media';

export function FileDetailsSheet({ file }: { file: FileItem }): React.JSX.Element {
  const { t } = useTranslation();
  const { takenAtLocal, width, height, durationSeconds } = file;
  const takenText =
    takenAtLocal && `${formatCaptureDate(takenAtLocal)} · ${formatCaptureTime(takenAtLocal)}`;
  const fields = [
    { name: 'name', icon: FILE_ICONS[file.category].icon, text: file.name },
    { name: 'taken', icon: 'calendar-outline', text: takenText },
    { name: 'resolution', icon: 'aspect-ratio', text: width !== null && `${width} × ${height}` },
    {
      name: 'duration',
      icon: 'timer-outline',
      text: durationSeconds !== null && formatDuration(durationSeconds),
    },
    { name: 'size', icon: 'harddisk', text: formatBytes(file.sizeBytes) },
    { name: 'modified', icon: 'history', text: formatDateTime(file.modifiedAt) },
  ] as const;

  return (
    <BottomSheet title={t('viewer.details')}>
      <SheetRows>
        {fields.map(({ name, icon, text }) =>
          text ? (
            <SettingsRow
              key={name}
              icon={icon}
              title={text}
              subtitle={t(`viewer.fields.${name}`)}
            />
          ) : null,
        )}
      </SheetRows>
    </BottomSheet>
  );
}
