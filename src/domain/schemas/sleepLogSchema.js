import { z } from 'zod/v3';
import { getSleepInstants } from '../sleepTimes';
import {
  dateSchema,
  idSchema,
  ratingSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';

const TIME_ORDER_MESSAGE = 'Wake time needs to be after bed time.';

function hasOrderedInstants({ bedAt, wakeAt }) {
  return wakeAt > bedAt;
}

export const sleepLogSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    bedAt: timestampSchema,
    wakeAt: timestampSchema,
    quality: ratingSchema,
  })
  .refine(hasOrderedInstants, {
    path: ['wakeAt'],
    message: TIME_ORDER_MESSAGE,
  });

export const sleepFormSchema = z
  .object({
    id: idSchema.optional(),
    date: dateSchema,
    bedTime: timeSchema,
    wakeTime: timeSchema,
    quality: ratingSchema,
  })
  .refine(values => hasOrderedInstants(getSleepInstants(values)), {
    path: ['wakeTime'],
    message: TIME_ORDER_MESSAGE,
  });
