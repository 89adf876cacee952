import { z } from 'zod/v3';
import { BREAK_MINUTES, FOCUS_MINUTES } from '../../constants/limits';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../constants/time';
import { getCalendarDate, getTimestamp } from '../../utils/dateKeys';
import {
  createMinutesSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  timestampSchema,
} from './fieldSchemas';

// The span of the supported years. It keeps every end time a valid date.
const MAX_PAUSED_MS = 200 * 366 * MS_PER_DAY;

const timerShape = {
  startedAt: timestampSchema,
  endedAt: defaultToNull(timestampSchema),
  state: z.enum(['running', 'paused', 'completed', 'stopped']),
  pausedAt: defaultToNull(timestampSchema),
  pausedMs: z.number().int().min(0).max(MAX_PAUSED_MS).default(0),
};

const breakTimerSchema = z
  .object({ plannedMin: createMinutesSchema(BREAK_MINUTES), ...timerShape })
  .refine(timer => timer.state !== 'paused' || timer.pausedAt, {
    path: ['pausedAt'],
    message: 'A paused break needs the time of its pause.',
  });

/** A paused `session` without `pausedAt` counts as paused after its `actualMin`. */
function getDefaultPausedAt({ state, startedAt, actualMin }) {
  return state === 'paused'
    ? getTimestamp(Date.parse(startedAt) + actualMin * MS_PER_MINUTE)
    : null;
}

export const focusSessionSchema = z
  .object({
    id: idSchema,
    taskId: defaultToNull(idSchema),
    plannedMin: createMinutesSchema({ min: 1, max: FOCUS_MINUTES.max }),
    actualMin: z.number().int().min(0).max(FOCUS_MINUTES.max).default(0),
    breakMin: createMinutesSchema(BREAK_MINUTES),
    ...timerShape,
    date: dateSchema.optional(),
    breakTimer: defaultToNull(breakTimerSchema),
    // True from the end of the focus or break timer until the user chooses what follows.
    isOfferPending: z.boolean().default(false),
  })
  .transform(session => ({
    ...session,
    date: session.date ?? getCalendarDate(session.startedAt),
    pausedAt: session.pausedAt ?? getDefaultPausedAt(session),
  }));
