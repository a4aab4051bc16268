import type { TFunction } from 'i18next';
import {
  getBackupStatus,
  listExclusions,
  type BackupState,
  type BackupStatus,
  type PauseReason,
} from '../../../domain/backup-state';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';

interface StatusIcon {
  icon: IconName;
  tone: Tone;
}

interface StatusAppearance extends StatusIcon {
  title: string;
  message: string;
}

const STATUS_ICONS: Record<Exclude<BackupStatus, 'paused'>, StatusIcon> = {
  off: { icon: 'shield-off-outline', tone: 'brand' },
  permission_denied: { icon: 'image-lock-outline', tone: 'warning' },
  no_albums: { icon: 'image-album', tone: 'warning' },
  uploading: { icon: 'arrow-up', tone: 'brand' },
  scan_failed: { icon: 'alert-outline', tone: 'danger' },
  checking: { icon: 'image-search-outline', tone: 'brand' },
  failed: { icon: 'alert-outline', tone: 'danger' },
  retrying: { icon: 'clock-outline', tone: 'warning' },
  up_to_date: { icon: 'check-bold', tone: 'success' },
  complete: { icon: 'check-bold', tone: 'success' },
};

const PAUSE_ICONS: Partial<Record<PauseReason, IconName>> = {
  waiting_for_wifi: 'wifi-off',
  phone_offline: 'wifi-off',
  unreachable: 'lan-disconnect',
  quota_exceeded: 'harddisk',
  disk_full: 'harddisk',
  phone_storage_full: 'cellphone',
};

export function getStatusAppearance(t: TFunction, state: BackupState): StatusAppearance {
  const status = getBackupStatus(state);
  if (status === 'paused') {
    const reason = state.pauseReason ?? 'unexpected';
    const getText = (part: 'title' | 'message'): string =>
      t(`backup.paused.${reason}.${part}`, { defaultValue: t(`backup.paused.unexpected.${part}`) });
    const icon = PAUSE_ICONS[reason] ?? 'pause';
    return { icon, tone: 'warning', title: getText('title'), message: getText('message') };
  }
  const message =
    status === 'up_to_date'
      ? listExclusions(state)
          .map(exclusion => t(`backup.exclusions.${exclusion}`))
          .join(' ')
      : t(`backup.status.${status}.message`);
  return { ...STATUS_ICONS[status], title: t(`backup.status.${status}.title`), message };
}
