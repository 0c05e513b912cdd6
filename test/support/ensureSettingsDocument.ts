import { getSettingsReference } from '../../functions/src/core/collections';

/**
 * Call it before a device of `userId` signs in. When a read overlaps the creation of a watched
 * document, the SDK can report that document as missing from the emulator until its next change.
 */
export async function ensureSettingsDocument(userId: string): Promise<void> {
  await getSettingsReference(userId).set({}, { merge: true });
}
