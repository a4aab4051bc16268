const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3_600;

/** Returns a formatter of wall-clock times, which the phone's time zone must not shift. */
function createWallClockFormatter(
  options: Intl.DateTimeFormatOptions,
): (wallClock: string) => string {
  const format = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  // Completes `YYYY-MM`, `YYYY-MM-DD` or `YYYY-MM-DDTHH:MM:SS` to a UTC timestamp.
  return wallClock =>
    format.format(new Date(wallClock + '0000-01-01T00:00:00Z'.slice(wallClock.length)));
}

export const formatMonth = createWallClockFormatter({ month: 'long', year: 'numeric' });
export const formatMonthName = createWallClockFormatter({ month: 'short' });
export const formatDay = createWallClockFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});
export const formatCaptureDate = createWallClockFormatter({ dateStyle: 'medium' });
export const formatCaptureTime = createWallClockFormatter({ timeStyle: 'short' });

/** Returns `m:ss`, or `h:mm:ss` from one hour on. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = String(Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE));
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
