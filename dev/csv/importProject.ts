import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import { AppError } from '../../domain/errors';
import { CommandError } from '../cli/runCommand';
import type { Account } from '../client/accounts';
import type { CsvItem } from './readItemCsv';

const PROGRESS_INTERVAL = 100;

interface ProjectImport {
  name: string;
  key: string;
  items: CsvItem[];
}

async function listActiveUserIds({ id, restFirestore }: Account): Promise<string[]> {
  const users = collection(restFirestore, 'users');
  const orgId = (await getDoc(doc(users, id))).get('orgId');
  const snapshot = await getDocs(query(users, where('orgId', '==', orgId)));
  return snapshot.docs.filter(user => user.get('active')).map(user => user.id);
}

function explainRefusal(step: string) {
  return (error: unknown): never => {
    throw error instanceof AppError ? new CommandError(`${step}: ${error.message}`) : error;
  };
}

/** Creates a project with every active colleague of `lead`, and assigns its items round-robin. */
export async function importProject(
  lead: Account,
  { name, key, items }: ProjectImport,
  signal: AbortSignal,
): Promise<{ memberCount: number }> {
  const memberIds = await listActiveUserIds(lead);
  const { projectId } = await lead
    .callOperation('createProject', { name, key, memberIds })
    .catch(explainRefusal(`Cannot create a project with --key ${key} --name "${name}"`));

  // Concurrent creations would contend for the project's item counter.
  for (const [index, { rowNumber, title, description, estimateHours }] of items.entries()) {
    signal.throwIfAborted();
    const assigneeId = memberIds[index % memberIds.length] ?? lead.id;
    await lead
      .callOperation('createItem', { projectId, title, description, estimateHours, assigneeId })
      .catch(explainRefusal(`Stopped at row ${rowNumber}, with ${index} items loaded`));
    if ((index + 1) % PROGRESS_INTERVAL === 0) {
      console.log(`${index + 1} of ${items.length}…`);
    }
  }
  return { memberCount: memberIds.length };
}
