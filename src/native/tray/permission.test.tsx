import { createTestTray } from '../../../test/phone/support/createTestTray';
import { describeOnPlatform } from '../../../test/phone/support/describeOnPlatform';
import { notifeeNativeModule } from '../../../test/phone/support/notifeeNativeModule';
import { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

function setSystemStatus(authorizationStatus) {
  notifeeNativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifeeNativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
}

const getSystemVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  getSystemVersion.mockReturnValue(Platform.select({ android: 33, ios: '18.0' }));
  setSystemStatus(AuthorizationStatus.DENIED);
});

test.each([
  ['AUTHORIZED', 'granted'],
  ['DENIED', 'denied'],
])('a prompt that ends as %s resolves to %s', async (status, expected) => {
  setSystemStatus(AuthorizationStatus[status]);
  expect(await createTestTray().tray.requestPermission()).toBe(expected);
});

test('a refused prompt is still denied after a restart', async () => {
  const { tray, storedValues } = createTestTray();
  await tray.requestPermission();
  expect(await createTestTray(storedValues).tray.getPermission()).toBe('denied');
});

test('a grant in the system settings overrides an earlier refusal', async () => {
  const { tray } = createTestTray();
  await tray.requestPermission();
  setSystemStatus(AuthorizationStatus.AUTHORIZED);
  expect(await tray.getPermission()).toBe('granted');
});

describeOnPlatform('android', () => {
  test('DENIED before the first prompt is undetermined', async () => {
    expect(await createTestTray().tray.getPermission()).toBe('undetermined');
  });

  test('DENIED is denied on Android 12, which has no prompt', async () => {
    getSystemVersion.mockReturnValue(32);
    expect(await createTestTray().tray.getPermission()).toBe('denied');
  });
});

describeOnPlatform('ios', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['PROVISIONAL', 'granted'],
  ])('%s is %s', async (status, expected) => {
    setSystemStatus(AuthorizationStatus[status]);
    expect(await createTestTray().tray.getPermission()).toBe(expected);
  });
});
