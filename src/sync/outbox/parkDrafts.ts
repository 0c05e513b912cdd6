import { put, select } from 'typed-redux-saga';
import { DENIAL_FAILURES, type ItemDenial } from '../../../domain/itemDenial';
import { createOutboxEntry, type OutboxItem } from '../../store/outboxEntry';
import { selectItemDrafts } from '../../store/selectors/drafts';
import { selectOpenItemIds } from '../../store/selectors/watches';
import { createDraftWrite, draftsRemoved } from '../../store/slices/drafts';
import { writeQueued } from '../../store/slices/outbox';
import { waitUntil } from '../effects';

/** Moves the drafts of an item that can no longer be opened to the outbox, where they stay readable. */
export function* parkDrafts(item: OutboxItem, denial: ItemDenial) {
  // The screen of an open item offers its drafts first.
  yield* waitUntil(state => !selectOpenItemIds(state).includes(item.id));
  for (const { key, text } of yield* select(selectItemDrafts, item.id)) {
    const entry = createOutboxEntry(item, createDraftWrite(key, text));
    yield* put(writeQueued({ ...entry, refusal: DENIAL_FAILURES[denial] }));
    yield* put(draftsRemoved([key]));
  }
}
