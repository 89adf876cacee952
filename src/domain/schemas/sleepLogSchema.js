import { z } from 'zod/v3';
import {
  dateSchema,
  idSchema,
  ratingSchema,
  timestampSchema,
} from './fieldSchemas';

export const sleepLogSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    bedAt: timestampSchema,
    wakeAt: timestampSchema,
    quality: ratingSchema,
  })
  .refine(log => log.wakeAt > log.bedAt, {
    path: ['wakeAt'],
    message: 'Wake time needs to be after bed time.',
  });
