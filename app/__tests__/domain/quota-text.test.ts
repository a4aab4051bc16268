import { GIGABYTE, MEGABYTE } from '@homestow/contract';
import { formatQuotaText, quotaTextSchema } from '../../src/domain/quota-text';

it.each([
  [' ', null],
  ['50', 50 * GIGABYTE],
  ['50 GB', 50 * GIGABYTE],
  ['50gb ', 50 * GIGABYTE],
  ['５０ ＧＢ', 50 * GIGABYTE],
  ['1,5', 1_500 * MEGABYTE],
  ['1.5 TB', 1_500 * GIGABYTE],
  ['.5t', 500 * GIGABYTE],
  ['0,125', 125 * MEGABYTE],
  ['500 megabytes', 500 * MEGABYTE],
  ['2 GiB', 2_147_483_648],
  ['1 500 GB', 1_500 * GIGABYTE],
  ['1,500.5', 1_500_500 * MEGABYTE],
  ['1.500,5', 1_500_500 * MEGABYTE],
  ['1,000,000 MB', 1_000 * GIGABYTE],
])('parses %j as %j bytes', (text, expectedBytes) => {
  expect(quotaTextSchema.parse(text)).toBe(expectedBytes);
});

it.each([
  ['1,500', 'ambiguous'],
  ['2.000 GB', 'ambiguous'],
  ['GB', 'invalid_format'],
  ['-5', 'invalid_format'],
  ['1.2.3', 'invalid_format'],
  ['1e3', 'invalid_format'],
  ['50 photos', 'invalid_format'],
  ['0', 'too_small'],
  ['5000 TB', 'too_big'],
])('rejects %j as %s', (text, expectedReason) => {
  const [issue] = quotaTextSchema.safeParse(text).error.issues;

  expect(issue.params?.reason ?? issue.code).toBe(expectedReason);
});

it.each([
  [null, ''],
  [500 * MEGABYTE, '500 MB'],
  [1_234 * MEGABYTE, '1234 MB'],
  [1_500 * MEGABYTE, '1.5 GB'],
  [1_234 * GIGABYTE, '1234 GB'],
  [2_000 * GIGABYTE, '2 TB'],
])('formats %j bytes as %j, which parses to the same value', (quotaBytes, expectedText) => {
  expect(formatQuotaText(quotaBytes)).toBe(expectedText);
  expect(quotaTextSchema.parse(expectedText)).toBe(quotaBytes);
});
