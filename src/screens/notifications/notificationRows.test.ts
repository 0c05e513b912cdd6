import { createNotification } from '../../../test/support/factories';
import { buildNotificationRows, formatNotificationTime } from './notificationRows';

const TODAY = '2027-01-13';
const getLocalTime = (day, hour, minute) => new Date(2027, 0, day, hour, minute).getTime();

test('days are split at local midnight', () => {
  const notifications = [
    createNotification({ id: 'after', at: getLocalTime(13, 0, 0) }),
    createNotification({ id: 'before', at: getLocalTime(12, 23, 59) }),
    createNotification({ id: 'older', at: getLocalTime(8, 9, 0) }),
  ];
  const rows = buildNotificationRows(notifications, 'all', TODAY);
  expect(rows.map(row => row.title ?? row.id)).toEqual([
    'Today',
    'after',
    'Yesterday',
    'before',
    'Fri 8 Jan',
    'older',
  ]);
});

test.each([
  ['assigned', ['route']],
  ['rejected', ['reject', 'rejected']],
  ['unread', ['route', 'rejected']],
  ['mention', []],
])('the %s filter lists %j', (filter, expectedIds) => {
  const notifications = [
    createNotification({ id: 'route', cause: 'route' }),
    createNotification({ id: 'reject', cause: 'reject', read: true }),
    createNotification({ id: 'rejected', type: 'rejected' }),
  ];
  const rows = buildNotificationRows(notifications, filter, TODAY);
  expect(rows.flatMap(row => row.notification?.id ?? [])).toEqual(expectedIds);
});

test.each([
  [10, 0, 'Now'],
  [9, 58, '2 min'],
  [9, 0, '09:00'],
  [10, 10, '10:10'],
])('at 10:00, hour %i and minute %i reads "%s"', (hour, minute, expectedText) => {
  expect(formatNotificationTime(getLocalTime(13, hour, minute), getLocalTime(13, 10, 0))).toBe(
    expectedText,
  );
});
