import { z } from 'zod';
import { userSchema } from '../../../domain/models';
import { createCollection } from '../core/collections';

/** `users`, with the field that only the member search's queries use. */
export const storedUsers = createCollection(
  'users',
  userSchema.extend({ nameTerms: z.record(z.string(), z.literal(true)) }),
);
