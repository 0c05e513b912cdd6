import { randomBytes } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { isEqual, memoize, union } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import type { Actor } from './actors';
import { BASE_DOCUMENTS, type Documents } from './documents';
import { RULES_SOURCE } from './sources';

export type RulesEnvironment = Awaited<ReturnType<typeof createRulesEnvironment>>;

/**
 * Opens a new emulator project with `rules` loaded. No trigger runs there. Projects are never
 * reused, because `clearFirestore` can fail with CANCELLED after a client has disconnected.
 */
export async function createRulesEnvironment(rules = RULES_SOURCE) {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const projectId = `demo-rules-${randomBytes(8).toString('hex')}`;
  const testEnvironment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  // `withSecurityRulesDisabled` would open a new connection for each of some thousand cases.
  const adminApp = initializeApp({ projectId }, projectId);
  const adminFirestore = getFirestore(adminApp);
  let storedDocuments: Documents = {};

  return {
    projectId,

    getClient: memoize(({ userId, token }: Actor) => {
      const context = userId
        ? testEnvironment.authenticatedContext(userId, token)
        : testEnvironment.unauthenticatedContext();
      // The modular API accepts the compat instance that the testing library returns.
      return context.firestore() as unknown as Firestore;
    }),

    /** Leaves exactly the base documents and `overrides` stored. Writes only the differences. */
    async resetDocuments(overrides: Documents): Promise<void> {
      const documents = { ...BASE_DOCUMENTS, ...overrides };
      const changedPaths = union(Object.keys(storedDocuments), Object.keys(documents)).filter(
        path => !isEqual(storedDocuments[path] ?? null, documents[path] ?? null),
      );
      for (const path of changedPaths) {
        const fields = documents[path];
        await (fields ? adminFirestore.doc(path).set(fields) : adminFirestore.doc(path).delete());
      }
      storedDocuments = documents;
    },

    /** Call after a client wrote to `path`, so that the next reset restores it. */
    invalidateDocument(path: string): void {
      storedDocuments[path] = { invalidated: true };
    },

    async clearDocuments(): Promise<void> {
      for (const collection of await adminFirestore.listCollections()) {
        await adminFirestore.recursiveDelete(collection);
      }
      storedDocuments = {};
    },

    async close(): Promise<void> {
      await testEnvironment.cleanup();
      await adminFirestore.terminate();
      await deleteApp(adminApp);
    },
  };
}
