import { describeRule, GIGABYTE, MEGABYTE } from '@homestow/contract';
import { z } from 'zod';

const TERABYTE = 1_000 * GIGABYTE;
const MIN_QUOTA_BYTES = MEGABYTE;
const MAX_QUOTA_BYTES = 1_000 * TERABYTE;

/** A number without a unit is in gigabytes. */
const UNITS: [pattern: RegExp, sizeBytes: number][] = [
  [/^(m|mb|megabytes?)$/, MEGABYTE],
  [/^(|g|gb|gigs?|gigabytes?)$/, GIGABYTE],
  [/^(t|tb|terabytes?)$/, TERABYTE],
  [/^mib$/, 2 ** 20],
  [/^gib$/, 2 ** 30],
  [/^tib$/, 2 ** 40],
];

/** "1,500" is 1500 in some locales and 1.5 in others. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

function splitQuotaText(text: string): { numberText: string; unitText: string } {
  const [, numberText = '', unitText = ''] = /^([\d.,]*)(.*)$/.exec(text) ?? [];
  return { numberText, unitText };
}

/** Returns NaN unless `text` is a number, with an optional unit. */
function parseSize(text: string): number {
  const { numberText, unitText } = splitQuotaText(text);
  const groupSeparator = GROUPED_NUMBER_PATTERN.exec(numberText)?.[1];
  const ungroupedText = groupSeparator ? numberText.replaceAll(groupSeparator, '') : numberText;
  const [, unitBytes = NaN] = UNITS.find(([pattern]) => pattern.test(unitText)) ?? [];
  return numberText === '' ? NaN : Math.round(Number(ungroupedText.replace(',', '.')) * unitBytes);
}

/** Converts a quota as people type it, such as "50 GB" or "1,5", to bytes. Empty is no limit. */
export const quotaTextSchema = z
  .string()
  .overwrite(text =>
    text
      .normalize('NFKC')
      .replace(/[\s'’]/g, '')
      .toLowerCase(),
  )
  .refine(
    text => text === '' || !Number.isNaN(parseSize(text)),
    describeRule('invalid_format', 'must be a number with an optional unit of MB, GB or TB'),
  )
  .refine(
    text => !AMBIGUOUS_NUMBER_PATTERN.test(splitQuotaText(text).numberText),
    describeRule('ambiguous', 'must not have a single separator before exactly three digits'),
  )
  .transform(text => (text === '' ? null : parseSize(text)))
  .pipe(z.number().min(MIN_QUOTA_BYTES).max(MAX_QUOTA_BYTES).nullable());

/** The text that `quotaTextSchema` converts back to `quotaBytes`, to the nearest megabyte. */
export function formatQuotaText(quotaBytes: number | null): string {
  if (quotaBytes === null) {
    return '';
  }
  for (const [unit, unitBytes] of Object.entries({ TB: TERABYTE, GB: GIGABYTE })) {
    if (quotaBytes >= unitBytes && quotaBytes % (unitBytes / 100) === 0) {
      return `${quotaBytes / unitBytes} ${unit}`;
    }
  }
  return `${Math.round(quotaBytes / MEGABYTE)} MB`;
}
