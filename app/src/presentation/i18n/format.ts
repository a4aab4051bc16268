import { formatBytes as formatPlainBytes } from '@homestow/contract';

// Creating an Intl formatter is slow on Hermes, so each is created once. All use the phone's locale.
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });

export function formatDate(timestamp: string): string {
  return DATE_FORMAT.format(new Date(timestamp));
}

export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

export function formatDateTime(timestamp: string): string {
  return DATE_TIME_FORMAT.format(new Date(timestamp));
}

/** A no-break space keeps the number and its unit on one line. */
export function formatBytes(sizeBytes: number): string {
  return formatPlainBytes(sizeBytes).replace(' ', '\u00A0');
}
