import { AppError, toFailure } from '../../../domain/errors';
import { createComment, createItem } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { deleteComment, editComment } from '../../usecases/changeComment';
import { discardRefusedWrites } from '../../usecases/discardRefusedWrites';
import { queueWrite } from '../../usecases/queueWrite';
import { commentSaved, itemDetailsReceived } from '../slices/itemDetails';
import { writeRefused } from '../slices/outbox';
import { selectCommentRows } from './comments';
import { selectOutboxEntries } from './outbox';

const ITEM = createItem();
const FAR_FUTURE = Date.UTC(2999, 0);
let store;

beforeEach(() => {
  store = createInboxStore([ITEM]);
  const records = [createComment({ id: 'stored', body: 'Stored', createdAt: FAR_FUTURE })];
  store.dispatch(itemDetailsReceived({ itemId: ITEM.id, comment: { records, hasMore: false } }));
});

const getRows = (kind = 'comment') => selectCommentRows(store.getState(), ITEM.id, kind);
const getBodies = kind => getRows(kind).map(row => row.body);

function queueComment(commentKind = 'comment', item = ITEM) {
  store.dispatch(
    queueWrite(item, { kind: 'addComment', commentKind, body: 'Queued' }, { id: 'queued' }),
  );
}

function refuseFirstEntry() {
  const [{ id: entryId }] = selectOutboxEntries(store.getState());
  store.dispatch(writeRefused({ entryId, failure: toFailure(new AppError('archived')) }));
}

test("a queued comment comes first, even when the device's clock is behind", () => {
  queueComment();
  expect(getBodies()).toEqual(['Queued', 'Stored']);
});

test('a queued status comment is listed under its own kind only', () => {
  queueComment('status');
  expect([getBodies('comment'), getBodies('status')]).toEqual([['Stored'], ['Queued']]);
});

test("another item's queued comment is not listed", () => {
  queueComment('comment', createItem({ number: 2 }));
  expect(getBodies()).toEqual(['Stored']);
});

test("the server's copy replaces a comment that is not yet acknowledged", () => {
  queueComment();
  store.dispatch(commentSaved(createComment({ id: 'queued', body: 'Queued' })));
  expect(getRows().map(row => row.outboxEntry)).toEqual([undefined, undefined]);
});

test('a queued deletion hides the comment', () => {
  store.dispatch(deleteComment(ITEM, 'stored'));
  expect(getBodies()).toEqual([]);
});

test('a refused deletion shows the comment with the reason', () => {
  store.dispatch(deleteComment(ITEM, 'stored'));
  refuseFirstEntry();
  expect(getRows()).toMatchObject([{ outboxEntry: { failure: { reason: 'archived' } } }]);
});

test('a refused edit shows the typed text until it is discarded', () => {
  store.dispatch(editComment(ITEM, 'stored', 'Edited'));
  refuseFirstEntry();
  expect(getBodies()).toEqual(['Edited']);

  store.dispatch(discardRefusedWrites('stored'));
  expect(getBodies()).toEqual(['Stored']);
});

test('editing a refused comment replaces it and its earlier edits with one new comment', () => {
  queueComment();
  store.dispatch(editComment(ITEM, 'queued', 'First edit'));
  refuseFirstEntry();

  store.dispatch(editComment(ITEM, 'queued', 'Second edit'));

  expect(selectOutboxEntries(store.getState())).toMatchObject([
    { status: 'pending', write: { kind: 'addComment', body: 'Second edit' } },
  ]);
});
