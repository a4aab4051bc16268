import { formatDate, formatTime } from '../../i18n/format';

const MAX_BADGE_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Returns the time for today, and the date for any other day. */
export function formatActivityTime(timestamp: string): string {
  const isToday = new Date(timestamp).toDateString() === new Date().toDateString();
  return isToday ? formatTime(timestamp) : formatDate(timestamp);
}
