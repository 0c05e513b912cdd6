import { createItem, createProject } from '../../test/support/factories';
import { createInboxStore } from '../../test/support/inboxStore';
import { selectItem } from '../store/selectors/items';
import { selectOutboxEntries } from '../store/selectors/outbox';
import { writeCompleted } from '../store/slices/outbox';
import { editItem } from './editItem';

function moveItem(stateCategory, stateId) {
  const item = createItem({ stateCategory });
  const store = createInboxStore([item]);
  store.dispatch(editItem(item, createProject(), item.version, { stateId }));
  return { store, button: store.getState().toast.current?.button };
}

test('a move between open states offers no Undo', () => {
  expect(moveItem('open', 'inProgress').button).toBeUndefined();
});

test.each([
  ['inProgress', 'Undo', 'inProgress'],
  ['rejected', 'Reopen', 'open'],
])('closing from %s offers %s, which leads to %s', (stateCategory, label, expectedStateId) => {
  const { store, button } = moveItem(stateCategory, 'done');
  store.dispatch(button.action);
  expect(button.label).toBe(label);
  expect(selectItem(store.getState(), 'item-1').stateId).toBe(expectedStateId);
});

test('Undo after the close was saved sends the version that the close returned', () => {
  const { store, button } = moveItem('open', 'done');
  const [{ id: entryId }] = selectOutboxEntries(store.getState());
  store.dispatch(writeCompleted({ entryId, version: 2 }));

  store.dispatch(button.action);

  expect(selectOutboxEntries(store.getState())).toMatchObject([{ write: { version: 2 } }]);
});
