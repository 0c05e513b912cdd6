import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { AppError } from '../../../domain/errors';

/** A cursor is JSON that the client returns as it got it. */
export function parseCursor<Cursor>(schema: z.ZodType<Cursor>, cursor: string): Cursor {
  const [, parsedCursor] = attempt(() => schema.parse(JSON.parse(cursor)));
  if (parsedCursor === null) {
    throw new AppError('invalidInput', 'This list is out of date. Refresh it.', 'cursor');
  }
  return parsedCursor;
}
