import { createItem, TODAY } from '../test/support/factories';
import { formatDueText } from './dueText';

test.each([
  [null, 'No due date'],
  ['2027-01-11', '2 days late'],
  ['2027-01-12', '1 day late'],
  ['2027-01-13', 'Today'],
  ['2027-01-14', 'Tomorrow'],
  ['2027-03-12', '12 Mar'],
  ['2028-03-12', '12 Mar 2028'],
])('an open item due on %s reads "%s"', (dueDate, expected) => {
  expect(formatDueText(createItem({ dueDate }), TODAY)).toBe(expected);
});

test('a done item is not late', () => {
  const item = createItem({ dueDate: '2027-01-11', stateCategory: 'done' });
  expect(formatDueText(item, TODAY)).toBe('11 Jan');
});
