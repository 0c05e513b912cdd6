import { ALERT, createTestTray } from '../../../test/phone/support/createTestTray';
import { notifeeNativeModule } from '../../../test/phone/support/notifeeNativeModule';
import { EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';

const notification = { id: ALERT.id, data: ALERT.payload };
const pressEvent = { type: EventType.PRESS, detail: { notification } };

async function subscribeToPresses(tray) {
  const payloads = [];
  const unsubscribe = tray.onPress(payload => payloads.push(payload));
  await flushPromises();
  return { payloads, unsubscribe };
}

test.each(['emitForegroundEvent', 'emitBackgroundEvent'])('%s reports a press', async emitter => {
  const testTray = createTestTray();
  const { payloads } = await subscribeToPresses(testTray.tray);
  await testTray[emitter](pressEvent);
  expect(payloads).toEqual([ALERT.payload]);
});

test('a press before the subscription is buffered', async () => {
  const { tray, emitBackgroundEvent } = createTestTray();
  await emitBackgroundEvent(pressEvent);
  const { payloads } = await subscribeToPresses(tray);
  expect(payloads).toEqual([ALERT.payload]);
});

test('the press that launched the app is reported', async () => {
  notifeeNativeModule.getInitialNotification.mockResolvedValueOnce({ notification });
  const { payloads } = await subscribeToPresses(createTestTray().tray);
  expect(payloads).toEqual([ALERT.payload]);
});

test('a launch press that also arrives as an event is reported once', async () => {
  notifeeNativeModule.getInitialNotification.mockResolvedValueOnce({ notification });
  const { tray, emitForegroundEvent } = createTestTray();
  await emitForegroundEvent(pressEvent);
  const { payloads } = await subscribeToPresses(tray);
  expect(payloads).toEqual([ALERT.payload]);
});

test('an id that is shown again can be pressed again', async () => {
  const { tray, emitBackgroundEvent } = createTestTray();
  const { payloads } = await subscribeToPresses(tray);
  await emitBackgroundEvent(pressEvent);
  await tray.show(ALERT);
  await emitBackgroundEvent(pressEvent);
  expect(payloads).toHaveLength(2);
});

test('a reported press is not replayed to a later subscriber', async () => {
  const { tray, emitForegroundEvent } = createTestTray();
  await emitForegroundEvent(pressEvent);
  await subscribeToPresses(tray);
  const { payloads } = await subscribeToPresses(tray);
  expect(payloads).toEqual([]);
});

test('a press between two subscriptions goes to the second', async () => {
  const { tray, emitForegroundEvent } = createTestTray();
  const first = await subscribeToPresses(tray);
  first.unsubscribe();
  await emitForegroundEvent(pressEvent);
  const second = await subscribeToPresses(tray);
  expect(first.payloads).toEqual([]);
  expect(second.payloads).toEqual([ALERT.payload]);
});

test.each([
  ['a dismissal', { ...pressEvent, type: EventType.DISMISSED }],
  ['a press without a notification', { ...pressEvent, detail: {} }],
])('%s is ignored', async (_description, event) => {
  const { tray, emitForegroundEvent } = createTestTray();
  const { payloads } = await subscribeToPresses(tray);
  await emitForegroundEvent(event);
  expect(payloads).toEqual([]);
});
