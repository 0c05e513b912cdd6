import { createProject, TODAY } from '../test/support/factories';
import { getWriteContent } from './queuedWriteText';

const context = { project: createProject(), today: TODAY };

test('a comment of the maximum length is given whole', () => {
  const body = 'word '.repeat(400);
  expect(getWriteContent({ kind: 'addComment', commentKind: 'comment', body }, context)).toBe(body);
});

test('a time entry gives its hours, day and note', () => {
  const write = { kind: 'logTime', date: '2027-01-08', hours: 1.5, note: 'Calibration' } as const;
  expect(getWriteContent(write, context)).toBe('1.5 h on Fri 8 Jan\nCalibration');
});

test('an item edit lists each changed field, cleared ones too', () => {
  const edit = { stateId: 'inProgress', dueDate: null, estimateHours: 2 };
  expect(getWriteContent({ kind: 'updateItem', version: 1, edit }, context)).toBe(
    'State: In Progress\nDue date: none\nEstimate: 2 h',
  );
});
