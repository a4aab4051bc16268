/**
 * Returns the current time plus `offsetMs`. Times are stored as ISO 8601 text in UTC, which sorts
 * chronologically and needs no conversion for a response.
 */
export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}
