import type { Notification } from '@notifee/react-native';

type PressHandler = (payload: unknown) => void;

/**
 * Buffers presses until a handler subscribes, and drops duplicates. A press removes its
 * notification, so a second report of an id is a duplicate unless that id was shown again.
 */
export function createPressQueue() {
  const pressedIds = new Set<Notification['id']>();
  const pendingPayloads: unknown[] = [];
  const handlers = new Set<PressHandler>();

  function flushPayloads() {
    if (handlers.size === 0) {
      return;
    }
    for (const payload of pendingPayloads.splice(0)) {
      handlers.forEach(handler => handler(payload));
    }
  }

  return {
    addPress({ id, data }: Notification) {
      if (!pressedIds.has(id)) {
        pressedIds.add(id);
        pendingPayloads.push(data);
        flushPayloads();
      }
    },
    markShown(notificationId: string) {
      pressedIds.delete(notificationId);
    },
    subscribe(handler: PressHandler) {
      handlers.add(handler);
      flushPayloads();
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
