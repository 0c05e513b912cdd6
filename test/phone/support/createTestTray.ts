import './notifeeNativeModule';
import notifee from '@notifee/react-native';
import { createNotifeeTray } from '../../../src/native/tray/createNotifeeTray';

export const ALERT = {
  id: 'notification-1',
  channel: 'assigned',
  title: 'Maya assigned you OPS-14',
  body: 'Replace the pressure sensor',
  payload: { itemId: 'item-14' },
} as const;

/** Pass the `storedValues` of an earlier tray to simulate a restart. */
export function createTestTray(storedValues = new Map<string, string>()) {
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const tray = createNotifeeTray({
    getItem: async key => storedValues.get(key) ?? null,
    setItem: async (key, value) => {
      storedValues.set(key, value);
    },
  });
  return {
    tray,
    storedValues,
    emitForegroundEvent: onForegroundEvent.mock.lastCall[0],
    emitBackgroundEvent: onBackgroundEvent.mock.lastCall[0],
  };
}
