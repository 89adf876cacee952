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

export const routineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(['morning', 'work', 'winddown', 'custom']),
  reminderTime: defaultToNull(timeSchema),
  days: requiredWeekdaysSchema.default(EVERY_DAY),
});

/** A routine with its ordered steps. Blank steps are dropped. */
export const routineFormSchema = routineSchema.extend({
  steps: z
    .array(z.object({ id: idSchema, text: shortTextSchema }))
    .transform(steps => steps.filter(step => step.text !== ''))
    .refine(steps => steps.length > 0, 'Add at least one step.'),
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
