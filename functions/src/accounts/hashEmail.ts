import { createHash } from 'node:crypto';

/** Maps a normalized address to a string that is valid in a document id. */
export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}
