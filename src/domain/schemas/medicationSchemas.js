import { z } from 'zod/v3';
import {
  MAX_SUPPLY_AMOUNT,
  REFILL_LEAD_DAYS,
} from '../../constants/medications';
import { EVERY_DAY } from '../../constants/time';
import { sortBy } from '../../utils/arrays';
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
  times: z
    .array(timeSchema)
    .transform(times => [...new Set(times)].sort())
    .default([]),
  days: requiredWeekdaysSchema.default(EVERY_DAY),
  active: z.boolean().default(true),
};

const inventorySchema = z.object({
  count: z.number().min(0).max(MAX_SUPPLY_AMOUNT),
  countedAt: timestampSchema,
  amountPerDose: z.number().positive().max(MAX_SUPPLY_AMOUNT).default(1),
  reminderLeadDays: z
    .number()
    .int()
    .min(REFILL_LEAD_DAYS.min)
    .max(REFILL_LEAD_DAYS.max)
    .default(REFILL_LEAD_DAYS.default),
  // The date of this count's refill reminder. It is final once the reminder is due.
  reminderDate: defaultToNull(dateSchema),
});

export const medicationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  ...scheduleShape,
  createdAt: defaultToNull(timestampSchema),
  scheduleHistory: z
    .array(z.object({ lastDate: dateSchema, ...scheduleShape }))
    .transform(schedules => sortBy(schedules, schedule => schedule.lastDate))
    .default([]),
  reminderEnabled: z.boolean().default(true),
  ignoreQuietHours: z.boolean().default(false),
  inventory: defaultToNull(inventorySchema),
});

export const doseLogSchema = z
  .object({
    id: idSchema,
    medicationId: idSchema,
    // Null for an as-needed dose.
    scheduledTime: defaultToNull(timeSchema),
    date: dateSchema,
    status: z.enum(['taken', 'skipped']),
    loggedAt: timestampSchema,
    dosage: shortTextSchema.default(''),
    takenAt: defaultToNull(timestampSchema),
  })
  .transform(log => ({
    ...log,
    takenAt: log.status === 'taken' ? (log.takenAt ?? log.loggedAt) : null,
  }));
