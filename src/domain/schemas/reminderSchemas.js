import { z } from 'zod/v3';
import { idSchema, timestampSchema } from './fieldSchemas';

export const scheduledReminderSchema = z.object({
  id: z.string(),
  sourceType: z.string(),
  sourceId: idSchema,
  osNotificationId: z.string(),
  fireAt: timestampSchema,
});

export const snoozeSchema = z.object({
  id: z.string(),
  snoozedUntil: timestampSchema,
});
