import { createItem } from '../test/support/factories';
import { itemFormSchema, listChangedFields, toItemFormValues } from './itemForm';

const ITEM = createItem({ title: 'Fix the pump', estimateHours: 1.5, dueDate: '2027-01-15' });

function listChanges(item, typedValues = {}) {
  return listChangedFields(
    item,
    itemFormSchema.parse({ ...toItemFormValues(item), ...typedValues }),
  );
}

test.each([null, 0.25, 1500])(
  'an untouched form with the estimate %p has no changes',
  estimateHours => {
    expect(listChanges(createItem({ estimateHours }))).toEqual([]);
  },
);

test('retyping a value in another notation is no change', () => {
  expect(listChanges(ITEM, { title: ' Fix the\npump ', estimateHours: '1,5' })).toEqual([]);
});

test('clearing an optional field is a change', () => {
  expect(listChanges(ITEM, { dueDate: null, estimateHours: '' })).toEqual([
    'dueDate',
    'estimateHours',
  ]);
});

test.each([
  [{ title: '  ' }, 'Title is required.'],
  [{ assigneeId: '' }, 'Choose who will work on it.'],
  [{ estimateHours: '1.1' }, 'Hours go in steps of 0.25. Try 1 or 1.25.'],
])('%j is refused with one message', (typedValues, expected) => {
  const { error } = itemFormSchema.safeParse({ ...toItemFormValues(ITEM), ...typedValues });
  expect(error.issues.map(issue => issue.message)).toEqual([expected]);
});
