import { z } from 'zod/v3';
import { NOTIFICATION_ACTIONS } from '../../constants/notifications';
import {
  dateSchema,
  defaultToNull,
  idSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';

const sourceTypeSchema = z.enum(Object.keys(NOTIFICATION_ACTIONS));

// A result of `getReminderId`.
const reminderIdSchema = z.string();

export const scheduledReminderSchema = z.object({
  id: reminderIdSchema,
  sourceType: sourceTypeSchema,
  sourceId: idSchema,
  osNotificationId: z.string(),
  fireAt: timestampSchema,
});

export const snoozeSchema = z.object({
  id: reminderIdSchema,
  snoozedUntil: timestampSchema,
  // The date of a recurring reminder, which the plan must read back to.
  date: defaultToNull(dateSchema),
});

/** A press of a notification. Without `actionId` it is a plain tap. */
export const pressSchema = z.object({
  notification: z.object({
    id: z.string(),
    sourceType: sourceTypeSchema,
    sourceIds: z.array(idSchema),
    occurrenceKey: z.string(),
    date: dateSchema.optional(),
    time: timeSchema.optional(),
  }),
  actionId: z.string().optional(),
  opensApp: z.boolean().optional(),
  pressedMs: z.number(),
});
