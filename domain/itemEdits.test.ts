import fc from 'fast-check';
import { createItem, createProject, NOW } from '../test/support/factories';
import { itemEditSchema } from './itemEditSchema';
import { applyItemEdit, moveItemToState } from './itemEdits';
import { STATE_CATEGORIES } from './models';

const project = createProject();
const LATER = NOW + 1000;

test('an edit changes its own fields and updatedAt, and nothing else', () => {
  const item = createItem({ dueDate: '2027-02-01' });
  const edit = { priority: 'high', dueDate: null };
  expect(applyItemEdit(item, edit, project, LATER)).toEqual({ ...item, ...edit, updatedAt: LATER });
});

test('a state that the project lacks is ignored', () => {
  expect(applyItemEdit(createItem(), { stateId: 'deleted' }, project, LATER).stateId).toBe('open');
});

test('entering a done state sets closedAt', () => {
  expect(applyItemEdit(createItem(), { stateId: 'done' }, project, LATER).closedAt).toBe(LATER);
});

test('moving between done states keeps closedAt', () => {
  const shipped = { id: 'shipped', name: 'Shipped', category: 'done', order: 4 };
  expect(moveItemToState(createItem({ stateCategory: 'done' }), shipped, LATER).closedAt).toBe(NOW);
});

test('a rejection lasts until the item leaves the rejected state', () => {
  const rejection = { byUserId: 'user-1', reason: 'Missing spec' };
  const item = createItem({ stateCategory: 'rejected', rejection });
  expect(applyItemEdit(item, { priority: 'low' }, project, LATER).rejection).toEqual(rejection);
  expect(applyItemEdit(item, { stateId: 'open' }, project, LATER).rejection).toBeNull();
});

test('the derived fields match the state after any sequence of moves', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...STATE_CATEGORIES), { minLength: 1 }), stateIds => {
      const item = stateIds.reduce(
        (current, stateId) => applyItemEdit(current, { stateId }, project, LATER),
        createItem(),
      );
      const stateCategory = stateIds[stateIds.length - 1];
      const isOpen = stateCategory !== 'done';
      expect(item).toMatchObject({ stateCategory, isOpen, closedAt: isOpen ? null : LATER });
    }),
    { seed: 1 },
  );
});

test.each([{ assigneeId: 'user-2' }, { loggedHours: 1 }, { version: 9 }, { title: null }])(
  'itemEditSchema refuses %j',
  edit => {
    expect(itemEditSchema.safeParse(edit).success).toBe(false);
  },
);
