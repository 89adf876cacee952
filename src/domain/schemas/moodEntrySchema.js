import { z } from 'zod/v3';
import { getCalendarDate } from '../../utils/dateKeys';
import {
  dateSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  ratingSchema,
  timestampSchema,
} from './fieldSchemas';

export const moodEntrySchema = z
  .object({
    id: idSchema,
    score: ratingSchema,
    emotions: z.array(nameSchema).default([]),
    note: longTextSchema.default(''),
    at: timestampSchema,
    date: dateSchema.optional(),
  })
  .transform(entry => ({
    ...entry,
    date: entry.date ?? getCalendarDate(entry.at),
  }));
