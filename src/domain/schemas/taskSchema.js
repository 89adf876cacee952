import { z } from 'zod/v3';
import {
  dateSchema,
  defaultToNull,
  energySchema,
  idSchema,
  longTextSchema,
  requiredWeekdaysSchema,
  shortTextSchema,
  timestampSchema,
} from './fieldSchemas';

const subtaskSchema = z.object({
  id: idSchema,
  text: shortTextSchema,
  done: z.boolean().default(false),
});

// A weekly task repeats on the weekday of its due date.
const recurrenceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('weekdays'), days: requiredWeekdaysSchema }),
  z.object({ type: z.literal('weekly') }),
  z.object({
    type: z.literal('monthly'),
    dayOfMonth: z.number().int().min(1).max(31),
  }),
]);

function hasDistinctIds(subtasks) {
  return new Set(subtasks.map(subtask => subtask.id)).size === subtasks.length;
}

export const taskTitleSchema = shortTextSchema.min(
  1,
  'Give it a title to save it.',
);

export const taskSchema = z
  .object({
    id: idSchema,
    title: taskTitleSchema,
    notes: longTextSchema.default(''),
    energy: defaultToNull(energySchema),
    dueDate: defaultToNull(dateSchema),
    reminderAt: defaultToNull(timestampSchema),
    status: z.enum(['open', 'done']).default('open'),
    createdAt: timestampSchema,
    doneAt: defaultToNull(timestampSchema),
    subtasks: z
      .array(subtaskSchema)
      .refine(hasDistinctIds, 'Two steps have the same id.')
      .transform(subtasks => subtasks.filter(subtask => subtask.text !== ''))
      .default([]),
    recurrence: defaultToNull(recurrenceSchema),
  })
  .refine(task => !task.recurrence || task.dueDate, {
    path: ['dueDate'],
    message: 'A repeating task needs a date.',
  });
