import { call, put, select } from 'typed-redux-saga';
import { getLocalTimeZone } from '../../../domain/calendar';
import { applyItemEdit } from '../../../domain/itemEdits';
import type { OperationInput, OperationName } from '../../../domain/operations';
import type { OperationWrite } from '../../../domain/queuedWrites';
import { getDocumentId, type OutboxEntry } from '../../store/outboxEntry';
import type { RootState } from '../../store/rootReducer';
import { selectProject } from '../../store/selectors/directory';
import type { OutboxEntryOf } from '../../store/selectors/outbox';
import { selectUserId } from '../../store/selectors/session';
import { itemRecordDeleted, timeEntrySaved } from '../../store/slices/itemDetails';
import { itemReceived } from '../../store/slices/items';
import { writeCompleted } from '../../store/slices/outbox';
import { pinSaved } from '../../store/slices/pins';
import { getRepositories } from '../effects';

type WriteOf<Kind extends OperationWrite['kind']> = OutboxEntryOf<Kind>['write'];

function* callOperation<Name extends OperationName>(
  entry: OutboxEntry,
  name: Name,
  input: OperationInput<Name>,
) {
  const { operations } = yield* getRepositories();
  return yield* call(() => operations.callOperation(name, input, entry.id));
}

function* sendItemEdit(entry: OutboxEntry, { version: seenVersion, edit }: WriteOf<'updateItem'>) {
  const { itemId, projectId, queuedAt } = entry;
  const input = { itemId, version: seenVersion, edit };
  const { version } = yield* callOperation(entry, 'updateItem', input);

  const item = yield* select((state: RootState) => state.items.byId[itemId]);
  const project = yield* select(selectProject, projectId);
  if (project && item?.version === seenVersion) {
    yield* put(itemReceived({ ...applyItemEdit(item, edit, project, queuedAt), version }));
  }
  return version;
}

function* sendTimeEntry(entry: OutboxEntry, write: WriteOf<'logTime' | 'updateTimeEntry'>) {
  const { itemId, projectId } = entry;
  const fields = { date: write.date, hours: write.hours, note: write.note };
  const input = { ...fields, timeZone: getLocalTimeZone() };
  if (write.kind === 'logTime') {
    yield* callOperation(entry, 'logTime', { ...input, itemId });
  } else {
    yield* callOperation(entry, 'updateTimeEntry', { ...input, entryId: write.entryId });
  }

  const project = yield* select(selectProject, projectId);
  if (project) {
    const userId = yield* select(selectUserId);
    const identity = { id: getDocumentId(entry), itemId, projectId, userId };
    yield* put(
      timeEntrySaved({
        ...identity,
        ...fields,
        orgId: project.orgId,
        isArchived: false,
        createdAt: entry.queuedAt,
      }),
    );
  }
}

/**
 * Sends `write`, stores its result and completes the entry. A reply can precede the listener's
 * report, and without the stored result the screen would briefly revert.
 */
export function* sendOperationWrite(entry: OutboxEntry, write: OperationWrite) {
  const { itemId } = entry;
  let version: number | undefined;
  switch (write.kind) {
    case 'updateItem':
      version = yield* sendItemEdit(entry, write);
      break;
    case 'setPin': {
      const { pinnedAt } = yield* callOperation(entry, 'setPin', { itemId, pinned: write.pinned });
      yield* put(pinSaved({ itemId, pinnedAt }));
      break;
    }
    case 'logTime':
    case 'updateTimeEntry':
      yield* sendTimeEntry(entry, write);
      break;
    case 'deleteTimeEntry': {
      const { entryId } = write;
      yield* callOperation(entry, 'deleteTimeEntry', { entryId, timeZone: getLocalTimeZone() });
      yield* put(itemRecordDeleted({ itemId, id: entryId }));
      break;
    }
  }
  yield* put(writeCompleted({ entryId: entry.id, version }));
}
