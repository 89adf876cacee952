import { z } from 'zod/v3';
import {
  idSchema,
  requiredLongTextSchema,
  timestampSchema,
} from './fieldSchemas';

export const brainDumpItemSchema = z.object({
  id: idSchema,
  text: requiredLongTextSchema,
  createdAt: timestampSchema,
  state: z.enum(['inbox', 'converted', 'archived']).default('inbox'),
});

export const thoughtFormSchema = brainDumpItemSchema.pick({
  id: true,
  text: true,
});
