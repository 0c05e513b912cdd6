import { noop } from 'es-toolkit';
import type { AppServices } from '../../services/AppServices';
import type { TrayAlert } from '../../services/NotificationTray';

/**
 * Runs tray calls in order, so that a dismissal never overtakes the alert that it concerns. A failed
 * call is dropped: the notification is in the list regardless.
 */
export function createTrayQueue({ tray, push }: Pick<AppServices, 'tray' | 'push'>) {
  let lastCall = Promise.resolve();

  function enqueueCall(trayCall: () => Promise<void>): void {
    lastCall = lastCall.then(trayCall).catch(noop);
  }

  return {
    show: (alert: TrayAlert) => enqueueCall(() => (push ?? tray).show(alert)),
    dismiss: (alertId: string) => enqueueCall(() => tray.dismiss(alertId)),
    dismissAll: () => enqueueCall(() => tray.dismissAll()),
    setBadgeCount: (count: number) => enqueueCall(() => tray.setBadgeCount(count)),
  };
}

export type TrayQueue = ReturnType<typeof createTrayQueue>;
