import { deepEqual, equal, ok } from 'node:assert';
import { sortBy, sumBy } from 'es-toolkit';
import { LIMITS } from '../../domain/limits';
import type { WorkItem } from '../../domain/models';
import { isDocumentWrite } from '../../domain/queuedWrites';
import { collections } from '../../functions/src/core/collections';
import { findDocuments, readDocument } from '../functions/support/documents';
import { readMessages } from '../sync/support/server';
import type { RecordedWrite, SimulatedUser } from './simulatedUser';

/** What the server must hold after applying `writes` once each, in order. */
function replayWrites(writes: RecordedWrite[]) {
  const bodiesByMessageId = new Map<string, string>();
  const expected = { comments: [], timeNotes: [], estimates: [], isPinned: false };
  for (const { id, write } of writes) {
    switch (write.kind) {
      case 'sendMessage':
        bodiesByMessageId.set(id, write.body);
        break;
      case 'editMessage':
        bodiesByMessageId.set(write.messageId, write.body);
        break;
      case 'deleteMessage':
        bodiesByMessageId.set(write.messageId, '');
        break;
      case 'addComment':
        expected.comments.push(write.body);
        break;
      case 'logTime':
        expected.timeNotes.push(write.note);
        break;
      case 'updateItem':
        expected.estimates.push(write.edit.estimateHours);
        break;
      case 'setPin':
        expected.isPinned = write.pinned;
        break;
    }
  }
  return { ...expected, messages: [...bodiesByMessageId.values()] };
}

/** What the server holds from one user on one item, each list in the server's order. */
async function readUserWrites(userId: string, item: WorkItem) {
  const itemId = item.id;
  const [messages, comments, entries, changes, pins] = await Promise.all([
    readMessages(item),
    findDocuments(collections.comments, { itemId, authorId: userId }),
    findDocuments(collections.timeEntries, { itemId, userId }),
    findDocuments(collections.itemChanges, { itemId, actorId: userId }),
    findDocuments(collections.pins, { itemId, userId }),
  ]);
  return {
    comments: sortBy(comments, ['createdAt']).map(comment => comment.body),
    timeNotes: sortBy(entries, ['createdAt']).map(entry => entry.note),
    estimates: sortBy(changes, ['at']).map(change => change.fields.estimateHours),
    isPinned: pins.length > 0,
    messages: messages.filter(message => message.authorId === userId).map(message => message.body),
  };
}

/** Every write is on the server once and in its sender's order, or was shown as refused. */
export async function verifyWrites(
  { user, writes, refusedEntries }: SimulatedUser,
  items: WorkItem[],
) {
  for (const { id, write } of writes.filter(recordedWrite =>
    refusedEntries.has(recordedWrite.id),
  )) {
    const entry = refusedEntries.get(id);
    ok(!isDocumentWrite(write), `Valid write ${id} was refused: ${entry.failure.message}`);
    ok(entry.failure.message, `Refused write ${id} has no reason`);
    // The outbox advances an edit's version past the user's own earlier edits.
    deepEqual({ ...entry.write, version: 0 }, { ...write, version: 0 });
  }
  for (const item of items) {
    const acceptedWrites = writes.filter(
      ({ id, itemId }) => itemId === item.id && !refusedEntries.has(id),
    );
    deepEqual(await readUserWrites(user.id, item), replayWrites(acceptedWrites));
  }

  const pins = await findDocuments(collections.pins, { userId: user.id });
  ok(pins.length <= LIMITS.pinsPerUser, `User ${user.id} has ${pins.length} pins`);
}

export async function verifyLoggedHours(item: WorkItem) {
  const entries = await findDocuments(collections.timeEntries, { itemId: item.id });
  const { loggedHours } = await readDocument(collections.workItems, item.id);
  equal(
    loggedHours,
    sumBy(entries, entry => entry.hours),
  );
}
