import { fork, put, select } from 'typed-redux-saga';
import { AppError, toFailure, type ErrorReason } from '../../../domain/errors';
import { COMMENT_KINDS, type WorkItem } from '../../../domain/models';
import type { QueuedWrite } from '../../../domain/queuedWrites';
import { createOutboxEntry } from '../../store/outboxEntry';
import type { RootState } from '../../store/rootReducer';
import { selectOpenItemIds } from '../../store/selectors/watches';
import { draftChanged, getDraftKey } from '../../store/slices/drafts';
import { writeQueued } from '../../store/slices/outbox';
import { waitUntil } from '../effects';

function* parkItemDrafts(item: WorkItem, reason: ErrorReason) {
  // The screen of an open item offers its drafts first.
  yield* waitUntil(state => !selectOpenItemIds(state).includes(item.id));
  for (const kind of ['chat', ...COMMENT_KINDS] as const) {
    const key = getDraftKey(kind, item.id);
    const body = yield* select((state: RootState) => state.drafts[key]?.text);
    if (body !== undefined) {
      const write: QueuedWrite =
        kind === 'chat'
          ? { kind: 'sendMessage', body, mentions: [], replyToId: null }
          : { kind: 'addComment', commentKind: kind, body };
      const refusal = toFailure(new AppError(reason));
      yield* put(writeQueued({ ...createOutboxEntry(item, write), refusal }));
      yield* put(draftChanged({ key, draft: { text: '' } }));
    }
  }
}

/** Moves the drafts of items that can no longer be opened to the outbox, where they stay readable. */
export function* parkDrafts(itemIds: string[], reason: ErrorReason) {
  const items = yield* select((state: RootState) => state.items.byId);
  for (const item of itemIds.flatMap(itemId => items[itemId] ?? [])) {
    yield* fork(() => parkItemDrafts(item, reason));
  }
}
