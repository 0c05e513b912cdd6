import { resolveMentionIds } from '../../domain/mentions';
import type { QueuedWrite } from '../../domain/queuedWrites';
import { getTargetId } from '../../domain/writeKeys';
import type { AppThunk } from '../store/createStore';
import { getEntryItem, type OutboxEntry } from '../store/outboxEntry';
import { selectProjectMembers } from '../store/selectors/directory';
import { selectRefusedEntries } from '../store/selectors/outbox';
import { writeRetried } from '../store/slices/outbox';
import { queueWrite } from './queueWrite';

function replaceWrite(entry: OutboxEntry, write: QueuedWrite): AppThunk {
  return (dispatch, getState) => {
    // In a double tap, the first tap has already replaced the entry.
    if (getState().outbox.entries[entry.id]) {
      dispatch(queueWrite(getEntryItem(entry), write, { replacesId: entry.id }));
    }
  };
}

/**
 * Sends `entry` again, with the entries that were parked because they change it. An edit that
 * conflicted takes the version of the reloaded item, since its own would conflict again.
 */
export function retryWrite(entry: OutboxEntry): AppThunk {
  return (dispatch, getState) => {
    const item = getState().items.byId[entry.itemId];
    if (item && entry.write.kind === 'updateItem' && entry.failure?.reason === 'conflict') {
      dispatch(replaceWrite(entry, { ...entry.write, version: item.version }));
      return;
    }
    const dependents = selectRefusedEntries(getState()).filter(
      ({ write }) => getTargetId(write) === entry.id,
    );
    [entry, ...dependents].forEach(({ id }) => dispatch(writeRetried(id)));
  };
}

/** Replaces a refused comment or message. A mention is kept if `body` still names a member. */
export function resendWithBody(entry: OutboxEntry, body: string): AppThunk {
  return (dispatch, getState) => {
    const { write } = entry;
    if (!('body' in write)) {
      return;
    }
    if (!('mentions' in write)) {
      dispatch(replaceWrite(entry, { ...write, body }));
      return;
    }
    const mentionedMembers = selectProjectMembers(getState(), entry.projectId).filter(user =>
      write.mentions.includes(user.id),
    );
    const mentions = resolveMentionIds(body, mentionedMembers, write.mentions);
    dispatch(replaceWrite(entry, { ...write, body, mentions }));
  };
}
