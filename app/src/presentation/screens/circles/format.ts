import { formatDate, formatTime } from '../../i18n/format';

/** Returns the time for today, and the date for any other day. */
export function formatActivityTime(timestamp: string): string {
  const isToday = new Date(timestamp).toDateString() === new Date().toDateString();
  return isToday ? formatTime(timestamp) : formatDate(timestamp);
}
