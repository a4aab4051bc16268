import { z } from 'zod';

export const API_VERSION = 1;

/** Sizes are decimal. */
export const MEGABYTE = 1_000_000;
export const GIGABYTE = 1_000 * MEGABYTE;

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_JSON_BYTES = MEGABYTE;
export const MAX_IDS_PER_REQUEST = 10_000;
export const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 500;

export const idSchema = z.uuid().toLowerCase();

export const contentHashSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 digest in hexadecimal');

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Counts code points, so that a limit is the same in every script. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Options of a zod refinement. The app selects the text for a form field by `reason`. */
export function describeRule(
  reason: string,
  message: string,
): { error: string; params: { reason: string } } {
  return { error: message, params: { reason } };
}

/** One trimmed line of text in NFC, of 1 to `maxLength` characters. */
export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(name => name !== '', describeRule('empty', 'must not be empty'))
    .refine(
      name => countCharacters(name) <= maxLength,
      describeRule('too_big', `must have at most ${maxLength} characters`),
    )
    .refine(
      name => !/[\p{Cc}\p{Cs}]/u.test(name),
      describeRule('control_character', 'must not contain control characters or lone surrogates'),
    );
}
