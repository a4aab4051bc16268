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
