import { z } from 'zod/v3';
import { sortBy } from '../../utils/arrays';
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

export const DEFAULT_HABIT_ICON_KEY = 'seedling';

export const habitSchema = z.object({
  id: idSchema,
  name: nameSchema,
  days: requiredWeekdaysSchema,
  reminderTime: defaultToNull(timeSchema),
  createdAt: timestampSchema,
  archived: z.boolean().default(false),
  paused: z.boolean().default(false),
  icon: z.string().default(DEFAULT_HABIT_ICON_KEY),
  // An empty `days` records a period in which the habit was paused or archived.
  scheduleHistory: z
    .array(z.object({ lastDate: dateSchema, days: weekdaysSchema }))
    .transform(history => sortBy(history, ({ lastDate }) => lastDate))
    .default([]),
});

export const habitFormSchema = habitSchema.pick({
  id: true,
  name: true,
  icon: true,
  days: true,
  reminderTime: true,
});

export const habitCheckSchema = z.object({
  id: idSchema,
  habitId: idSchema,
  date: dateSchema,
  done: z.boolean(),
});
