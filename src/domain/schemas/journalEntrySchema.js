import { z } from 'zod/v3';
import {
  defaultToNull,
  idSchema,
  requiredLongTextSchema,
  timestampSchema,
} from './fieldSchemas';

export const journalEntrySchema = z.object({
  id: idSchema,
  promptId: defaultToNull(idSchema),
  body: requiredLongTextSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
