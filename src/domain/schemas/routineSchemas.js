import { z } from 'zod/v3';
import { EVERY_DAY } from '../../constants/time';
import {
  dateSchema,
  defaultToNull,
  idSchema,
  nameSchema,
  requiredWeekdaysSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';

export const routineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(['morning', 'work', 'winddown', 'custom']),
  reminderTime: defaultToNull(timeSchema),
  days: requiredWeekdaysSchema.default(EVERY_DAY),
});

export const routineStepSchema = z.object({
  id: idSchema,
  routineId: idSchema,
  text: nameSchema,
  order: z.number().int(),
});

export const routineRunSchema = z.object({
  id: idSchema,
  routineId: idSchema,
  date: dateSchema,
  checkedStepIds: z.array(idSchema).default([]),
  completedAt: defaultToNull(timestampSchema),
});
