import { MINUTE_MS } from '@homestow/contract';

/** Formats a time as ISO 8601 with the phone's UTC offset, such as `2019-05-04T23:30:00-07:00`. */
export function formatTimeWithOffset(timeMs: number): string {
  const offsetMinutes = -new Date(timeMs).getTimezoneOffset();
  const wallClock = new Date(timeMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** Returns the date of a time in the phone's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(timeMs: number): string {
  return formatTimeWithOffset(timeMs).slice(0, 10);
}
