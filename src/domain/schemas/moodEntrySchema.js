import { z } from 'zod/v3';
import { MS_PER_MINUTE } from '../../constants/time';
import { getCalendarDate } from '../../utils/dateKeys';
import {
  dateSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  ratingSchema,
  timestampSchema,
} from './fieldSchemas';

const moodFieldsSchema = z.object({
  id: idSchema,
  score: ratingSchema,
  emotions: z
    .array(nameSchema)
    .transform(emotions => [...new Set(emotions)])
    .default([]),
  note: longTextSchema.default(''),
  at: timestampSchema,
  date: dateSchema.optional(),
});

export const moodEntrySchema = moodFieldsSchema.transform(entry => ({
  ...entry,
  date: entry.date ?? getCalendarDate(entry.at),
}));

/** Refuses an `at` later than the minute that starts at `nowMs`. */
export function createMoodFormSchema(nowMs) {
  return moodFieldsSchema.extend({
    score: z.number({ message: 'Pick a face to save it.' }).pipe(ratingSchema),
    at: timestampSchema.refine(
      at => Date.parse(at) < nowMs + MS_PER_MINUTE,
      'That time is still ahead. Pick an earlier one.',
    ),
  });
}
