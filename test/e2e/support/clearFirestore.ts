import { testBackend } from '../../support/backend';

/**
 * The emulator keeps the listeners of closed pages, and each scans its collection at every later
 * commit. Without clearing, a commit takes a second by the end of the suite.
 */
export async function clearFirestore(): Promise<void> {
  const { host, ports, projectId } = testBackend;
  const path = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(`http://${host}:${ports.firestore}/${path}`, { method: 'DELETE' });
}
