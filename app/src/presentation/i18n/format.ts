// Creating an Intl formatter is slow on Hermes, so each is created once. All use the phone's locale.
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const NUMBER_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB', 'PB'];

/** Uses decimal units: 1 GB is 1,000 MB. */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1_000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1_000;
    unitIndex++;
  }
  return `${NUMBER_FORMAT.format(value >= 100 ? Math.round(value) : value)} ${BYTE_UNITS[unitIndex]}`;
}

export function formatDate(timestamp: string): string {
  return DATE_FORMAT.format(new Date(timestamp));
}

export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

export function formatDateTime(timestamp: string): string {
  return DATE_TIME_FORMAT.format(new Date(timestamp));
}
