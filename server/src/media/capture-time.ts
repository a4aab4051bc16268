import { DAY_MS, MINUTE_MS } from '@homestow/contract';
import { z } from 'zod';

export interface CaptureTime {
  /** The instant, in UTC. Without a known offset, the wall clock is taken as UTC. */
  takenAt: string;
  /** The wall clock where the file was captured, `YYYY-MM-DDTHH:MM:SS`. */
  takenAtLocal: string;
}

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:MM:SS'.length;
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const EARLIEST_TIME_MS = Date.UTC(1826, 0);
/** A clock that was never set reports the Unix or the QuickTime epoch. */
const EPOCH_TIMES_MS = [0, Date.UTC(1904, 0)];

const dateTimeSchema = z.iso.datetime({ offset: true, local: true });

function formatWallClock(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, WALL_CLOCK_LENGTH);
}

function isPlausibleTime(timeMs: number): boolean {
  return (
    timeMs >= EARLIEST_TIME_MS &&
    timeMs <= Date.now() + 2 * DAY_MS &&
    EPOCH_TIMES_MS.every(epochMs => Math.abs(timeMs - epochMs) > DAY_MS)
  );
}

/** Parses ISO 8601 with or without a UTC offset. Returns null if invalid or implausible. */
export function parseCaptureTime(text: string): CaptureTime | null {
  if (!dateTimeSchema.safeParse(text).success) {
    return null;
  }
  const wallClockMs = Date.parse(`${text.replace(UTC_OFFSET_PATTERN, '')}Z`);
  const timeMs = UTC_OFFSET_PATTERN.test(text) ? Date.parse(text) : wallClockMs;
  return isPlausibleTime(timeMs)
    ? { takenAt: new Date(timeMs).toISOString(), takenAtLocal: formatWallClock(wallClockMs) }
    : null;
}

/** Returns `time` with the wall clock of the drive's time zone. */
export function getDeviceCaptureTime(time: Date): CaptureTime {
  return {
    takenAt: time.toISOString(),
    takenAtLocal: formatWallClock(time.getTime() - time.getTimezoneOffset() * MINUTE_MS),
  };
}

/** The inverse of `parseCaptureTime`: the wall clock with its UTC offset, as a phone sends it. */
export function formatCaptureTime({ takenAt, takenAtLocal }: CaptureTime): string {
  const offsetMinutes = Math.round(
    (Date.parse(`${takenAtLocal}Z`) - Date.parse(takenAt)) / MINUTE_MS,
  );
  const offset = formatWallClock(Math.abs(offsetMinutes) * MINUTE_MS).slice(11, 16);
  return `${takenAtLocal}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}
