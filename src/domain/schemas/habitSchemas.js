import { z } from 'zod/v3';
import {
  dateSchema,
  defaultToNull,
  idSchema,
  nameSchema,
  requiredWeekdaysSchema,
  timeSchema,
  timestampSchema,
  weekdaysSchema,
} from './fieldSchemas';

export const habitSchema = z.object({
  id: idSchema,
  name: nameSchema,
  days: requiredWeekdaysSchema,
  reminderTime: defaultToNull(timeSchema),
  createdAt: timestampSchema,
  archived: z.boolean().default(false),
  paused: z.boolean().default(false),
  icon: z.string().default('seedling'),
  // An empty `days` records a period in which the habit was paused or archived.
  scheduleHistory: z
    .array(z.object({ lastDate: dateSchema, days: weekdaysSchema }))
    .default([]),
});

export const habitCheckSchema = z.object({
  id: idSchema,
  habitId: idSchema,
  date: dateSchema,
  done: z.boolean(),
});
