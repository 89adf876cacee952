import { z } from 'zod/v3';
import { EVERY_DAY } from '../../constants/time';
import {
  dateSchema,
  defaultToNull,
  idSchema,
  nameSchema,
  requiredWeekdaysSchema,
  shortTextSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';

const scheduleShape = {
  dosage: shortTextSchema.default(''),
  // An empty `times` marks an as-needed medication.
  times: z.array(timeSchema).default([]),
  days: requiredWeekdaysSchema.default(EVERY_DAY),
  active: z.boolean().default(true),
};

export const medicationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  ...scheduleShape,
  createdAt: defaultToNull(timestampSchema),
  scheduleHistory: z
    .array(z.object({ lastDate: dateSchema, ...scheduleShape }))
    .default([]),
  reminderEnabled: z.boolean().default(true),
  ignoreQuietHours: z.boolean().default(false),
});

export const doseLogSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  scheduledTime: defaultToNull(timeSchema),
  date: dateSchema,
  status: z.enum(['taken', 'skipped']),
  loggedAt: timestampSchema,
  dosage: shortTextSchema.default(''),
  takenAt: defaultToNull(timestampSchema),
});
