import { z } from 'zod/v3';

/** `values` is unvalidated form input, so that invalid text survives too. */
export const draftSchema = z.object({
  id: z.string(),
  values: z.record(z.unknown()),
});
