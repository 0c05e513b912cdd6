import { createNotification, createSettings } from '../test/support/factories';
import { TOGGLE_NAMES } from './models';
import { getNotificationHeadline, isNotificationSilenced } from './notificationText';

describe.each([
  ['assigned', 'assign', 'Lena assigned you an item', 'assigned'],
  ['assigned', 'route', 'Lena routed an item to you', 'assigned'],
  ['assigned', 'reject', 'Lena rejected an item to you', 'rejected'],
  ['rejected', null, 'Lena rejected an item', 'rejected'],
  ['mention', null, 'Lena mentioned you', 'mention'],
  ['shared', null, 'Lena shared an item', 'shared'],
])('type %s with cause %s', (type, cause, headline, toggleName) => {
  const notification = createNotification({ type, cause });

  test(`has the headline "${headline}"`, () => {
    expect(getNotificationHeadline(notification)).toBe(headline);
  });

  test(`is silenced by the ${toggleName} toggle and no other`, () => {
    const silencingToggles = TOGGLE_NAMES.filter(name =>
      isNotificationSilenced(notification, createSettings({ toggles: { [name]: false } })),
    );
    expect(silencingToggles).toEqual([toggleName]);
  });
});

test.each([
  [{ 'item-1': true }, true],
  [{ 'item-1': false }, false],
  [{ 'item-2': true }, false],
])('with mutes %j, a notification of item-1 is silenced: %s', (mutedItems, expected) => {
  expect(isNotificationSilenced(createNotification(), createSettings({ mutedItems }))).toBe(
    expected,
  );
});
