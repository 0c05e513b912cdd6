import { range } from 'es-toolkit';
import { LIMITS } from '../../domain/limits';
import { createItem } from '../../test/support/factories';
import { createInboxStore } from '../../test/support/inboxStore';
import { selectOutboxEntries } from '../store/selectors/outbox';
import { writeRefused } from '../store/slices/outbox';
import { queueWrite } from './queueWrite';

const item = createItem();
const comment = { kind: 'addComment', commentKind: 'comment', body: 'Checked' };

it('refuses a write beyond the outbox limit', () => {
  const store = createInboxStore([item]);
  range(LIMITS.outboxEntries).forEach(() => store.dispatch(queueWrite(item, comment)));

  expect(store.dispatch(queueWrite(item, comment))).toMatch('Your Outbox is full (1,000 changes)');
  expect(selectOutboxEntries(store.getState())).toHaveLength(LIMITS.outboxEntries);
});

it('parks an edit together with the refused comment that it changes', () => {
  const store = createInboxStore([item]);
  store.dispatch(queueWrite(item, comment, { id: 'refused' }));
  store.dispatch(queueWrite(item, { kind: 'editComment', commentId: 'refused', body: 'Edited' }));
  store.dispatch(queueWrite(item, comment));

  store.dispatch(
    writeRefused({ entryId: 'refused', failure: { reason: 'archived', message: '' } }),
  );

  const statuses = selectOutboxEntries(store.getState()).map(entry => entry.status);
  expect(statuses).toEqual(['refused', 'refused', 'pending']);
});
