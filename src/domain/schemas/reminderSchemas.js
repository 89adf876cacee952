import { z } from 'zod/v3';
import { NOTIFICATION_ACTIONS } from '../../constants/notifications';
import {
  dateSchema,
  defaultToNull,
  idSchema,
  timestampSchema,
} from './fieldSchemas';

// In both schemas, `id` is the result of `getReminderId`.

export const scheduledReminderSchema = z.object({
  id: z.string(),
  sourceType: z.enum(Object.keys(NOTIFICATION_ACTIONS)),
  sourceId: idSchema,
  osNotificationId: z.string(),
  fireAt: timestampSchema,
});

export const snoozeSchema = z.object({
  id: z.string(),
  snoozedUntil: timestampSchema,
  // The date of a recurring reminder, which the plan must read back to.
  date: defaultToNull(dateSchema),
});
