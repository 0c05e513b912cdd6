import { difference } from 'es-toolkit';
import { put, select } from 'typed-redux-saga';
import { AppError, toFailure, type ErrorReason } from '../../../domain/errors';
import { COMMENT_KINDS } from '../../../domain/models';
import type { QueuedWrite } from '../../../domain/queuedWrites';
import { createOutboxEntry } from '../../store/outboxEntry';
import type { RootState } from '../../store/rootReducer';
import { selectOpenItemIds } from '../../store/selectors/watches';
import { draftChanged, getDraftKey } from '../../store/slices/drafts';
import { writeQueued } from '../../store/slices/outbox';

/**
 * Moves the drafts of items that can no longer be opened to the outbox, where their text stays
 * readable. The screen of an open item offers its own drafts.
 */
export function* parkDrafts(itemIds: string[], reason: ErrorReason) {
  const { drafts, items } = yield* select((state: RootState) => state);
  const closedItemIds = difference(itemIds, yield* select(selectOpenItemIds));
  const refusal = toFailure(new AppError(reason));

  for (const item of closedItemIds.flatMap(itemId => items.byId[itemId] ?? [])) {
    for (const kind of ['chat', ...COMMENT_KINDS] as const) {
      const key = getDraftKey(kind, item.id);
      const body = drafts[key]?.text;
      if (body !== undefined) {
        const write: QueuedWrite =
          kind === 'chat'
            ? { kind: 'sendMessage', body, mentions: [], replyToId: null }
            : { kind: 'addComment', commentKind: kind, body };
        yield* put(writeQueued({ ...createOutboxEntry(item, write), refusal }));
        yield* put(draftChanged({ key, draft: { text: '' } }));
      }
    }
  }
}
