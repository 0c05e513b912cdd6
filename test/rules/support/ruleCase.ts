import { doc, type DocumentReference, type FirestoreError } from 'firebase/firestore';
import type { Actor } from './actors';
import type { Documents } from './documents';
import type { RulesEnvironment } from './rulesEnvironment';

export type Outcome = 'allowed' | 'denied';

/** One request and its expected outcome. Cases are data, so Jest and the mutation run share them. */
export interface RuleCase {
  title: string;
  expected: Outcome;
  actor: Actor;
  /** The target document, and the only one that `sendRequest` may write. */
  path: string;
  /** Stored over the base documents and the actor's user document. */
  documents: Documents;
  sendRequest: (target: DocumentReference) => Promise<unknown>;
}

/** Rejects on any failure other than `permission-denied`, so a broken case never counts as denied. */
export async function runCase(
  environment: RulesEnvironment,
  { actor, path, documents, sendRequest }: RuleCase,
): Promise<Outcome> {
  await environment.resetDocuments({ ...actor.documents, ...documents });
  try {
    await sendRequest(doc(environment.getClient(actor), path));
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') {
      return 'denied';
    }
    throw error;
  }
  environment.invalidateDocument(path);
  return 'allowed';
}
