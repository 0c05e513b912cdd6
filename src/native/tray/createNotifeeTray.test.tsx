import { ALERT, createTestTray } from '../../../test/phone/support/createTestTray';
import { describeOnPlatform } from '../../../test/phone/support/describeOnPlatform';
import { notifeeNativeModule } from '../../../test/phone/support/notifeeNativeModule';
import { AndroidImportance } from '@notifee/react-native';
import { Linking } from 'react-native';

async function showAlert(overrides = {}) {
  await createTestTray().tray.show({ ...ALERT, ...overrides });
  return notifeeNativeModule.displayNotification.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('an alert keeps its id, text and payload', async () => {
  const { id, title, body, payload } = ALERT;
  expect(await showAlert()).toMatchObject({ id, title, body, data: payload });
});

test('dismissAll removes the displayed notifications', async () => {
  await createTestTray().tray.dismissAll();
  expect(notifeeNativeModule.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});

describeOnPlatform('android', () => {
  async function getCreatedChannel(channel) {
    const { android } = await showAlert({ channel });
    const [channels] = notifeeNativeModule.createChannels.mock.lastCall;
    return channels.find(({ id }) => id === android.channelId);
  }

  test.each([
    ['<b>Fix</b> R&D', '&lt;b&gt;Fix&lt;/b&gt; R&amp;D'],
    ['&amp;', '&amp;amp;'],
    ['one\ntwo\r\nthree', 'one<br>two<br>three'],
  ])('%j stays text', async (text, html) => {
    expect(await showAlert({ title: text, body: text })).toMatchObject({
      title: html,
      body: html,
      android: { style: { text: html } },
    });
  });

  test('an alert with an empty body is shown', async () => {
    expect(await showAlert({ body: '' })).toMatchObject({ title: ALERT.title });
  });

  test('a press launches the app', async () => {
    const { android } = await showAlert();
    expect(android.pressAction.launchActivity).toBe('default');
  });

  test('an alert uses the monochrome icon', async () => {
    const { android } = await showAlert();
    expect(android.smallIcon).toBe('ic_notification');
  });

  test.each(['assigned', 'shared', 'mention', 'rejected', 'summary'])(
    '%s alerts have their own audible channel',
    async id => {
      const expected = { id, importance: AndroidImportance.HIGH, sound: 'default' };
      expect(await getCreatedChannel(id)).toMatchObject(expected);
    },
  );

  test('chat alerts have a quiet channel', async () => {
    const expected = { id: 'chat', importance: AndroidImportance.LOW, vibration: false };
    expect(await getCreatedChannel('chat')).toMatchObject(expected);
  });

  test('dismiss cancels only the given id', async () => {
    await createTestTray().tray.dismiss(ALERT.id);
    expect(notifeeNativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([ALERT.id]);
  });

  test("openSystemSettings opens the app's notification settings", async () => {
    await createTestTray().tray.openSystemSettings();
    expect(notifeeNativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('ios', () => {
  test('markup and line breaks are not escaped', async () => {
    const text = '<b>R&D</b>\nnext';
    expect(await showAlert({ title: text, body: text })).toMatchObject({ title: text, body: text });
  });

  test('an assignment plays the default sound', async () => {
    const { ios } = await showAlert();
    expect(ios.sound).toBe('default');
  });

  test('a chat alert is quiet', async () => {
    const { ios } = await showAlert({ channel: 'chat' });
    expect(ios.interruptionLevel).toBe('passive');
    expect(ios.sound).toBeUndefined();
  });

  test('dismiss removes one alert', async () => {
    await createTestTray().tray.dismiss(ALERT.id);
    expect(notifeeNativeModule.cancelDisplayedNotification).toHaveBeenCalledWith(ALERT.id);
  });

  test("setBadgeCount sets the icon's badge", async () => {
    await createTestTray().tray.setBadgeCount(250);
    expect(notifeeNativeModule.setBadgeCount).toHaveBeenCalledWith(250);
  });

  test("openSystemSettings opens the app's page in Settings", async () => {
    await createTestTray().tray.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
