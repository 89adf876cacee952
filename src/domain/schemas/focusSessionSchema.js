import { z } from 'zod/v3';
import { BREAK_MINUTES, FOCUS_MINUTES } from '../../constants/limits';
import { getCalendarDate } from '../../utils/dateKeys';
import {
  createMinutesSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  timestampSchema,
} from './fieldSchemas';

export const focusSessionSchema = z
  .object({
    id: idSchema,
    taskId: defaultToNull(idSchema),
    plannedMin: createMinutesSchema({ min: 1, max: FOCUS_MINUTES.max }),
    actualMin: z.number().int().min(0).max(FOCUS_MINUTES.max).default(0),
    breakMin: createMinutesSchema(BREAK_MINUTES),
    startedAt: timestampSchema,
    endedAt: defaultToNull(timestampSchema),
    state: z.enum(['running', 'paused', 'completed', 'stopped']),
    date: dateSchema.optional(),
    pausedAt: defaultToNull(timestampSchema),
    pausedMs: z.number().int().min(0).default(0),
  })
  .transform(session => ({
    ...session,
    date: session.date ?? getCalendarDate(session.startedAt),
  }));
