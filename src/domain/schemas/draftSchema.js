import { z } from 'zod/v3';
import { idSchema } from './fieldSchemas';

/** `values` is unvalidated form input, so that invalid text survives too. */
export const draftSchema = z.object({
  id: idSchema,
  values: z.record(z.unknown()),
});
