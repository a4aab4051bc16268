import { z } from 'zod';
import { pageQuerySchema } from './common';

/** A month with at least one photo or video, by the camera's wall clock. */
export interface PhotoMonth {
  /** `YYYY-MM`. */
  month: string;
  count: number;
  /** 31 counts, from the first day of the month on. */
  dayCounts: number[];
}

const dateSchema = z.iso.date('must be a date in the form YYYY-MM-DD');

export const listPhotosQuerySchema = pageQuerySchema
  .extend({
    month: z
      .string()
      .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month in the form YYYY-MM')
      .optional(),
    date: dateSchema.optional(),
    /** Skips items, so that any part of a day loads by itself. Ignored when `cursor` is given. */
    offset: z.coerce.number().int().min(0).default(0),
  })
  .refine(({ month, date }) => !(month && date), {
    path: ['date'],
    error: 'must not be given together with month',
  });
export type ListPhotosQuery = z.output<typeof listPhotosQuerySchema>;

export const listMemoriesQuerySchema = pageQuerySchema.extend({
  /** The phone's current date. */
  date: dateSchema,
  /** Lists only the newest item of each year. */
  coversOnly: z.stringbool().default(false),
});
export type ListMemoriesQuery = z.output<typeof listMemoriesQuerySchema>;
