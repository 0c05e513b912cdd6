import type {
  NotificationTray,
  TrayAlert,
  TrayPermission,
} from '../../src/services/NotificationTray';
import type { LaunchOptions } from './launchOptions';

/** The user's side of the tray, which the operating system provides on a phone. */
export interface TrayControls {
  /** The alerts that are in the tray, oldest first. */
  getAlerts(): TrayAlert[];
  /** Every alert that was displayed, including replaced and dismissed ones. */
  getAlertHistory(): TrayAlert[];
  getBadgeCount(): number;
  getPermission(): TrayPermission;
  setPermission(permission: TrayPermission): void;
  /** Removes the alert and delivers its payload. */
  pressAlert(alertId: string): void;
  /** Delivers `payload` as if an alert that carried it had been pressed. */
  pressPayload(payload: unknown): void;
}

type TrayOptions = Pick<LaunchOptions, 'permission' | 'permissionResponse' | 'launchPayload'>;

/** Returns an in-memory tray. `onChange` is called when its alerts or its badge change. */
export function createBrowserTray(
  options: TrayOptions,
  onChange: (controls: TrayControls) => void,
) {
  const alertsById = new Map<string, TrayAlert>();
  const alertHistory: TrayAlert[] = [];
  const pressHandlers = new Set<(payload: unknown) => void>();
  const pendingPayloads: unknown[] =
    options.launchPayload === undefined ? [] : [options.launchPayload];
  let { permission } = options;
  let badgeCount = 0;

  function deliverPendingPayloads(): void {
    if (pressHandlers.size === 0) {
      return;
    }
    for (const payload of pendingPayloads.splice(0)) {
      pressHandlers.forEach(handler => handler(payload));
    }
  }

  function removeAlert(alertId: string): void {
    alertsById.delete(alertId);
    onChange(controls);
  }

  const controls: TrayControls = {
    getAlerts: () => [...alertsById.values()],
    getAlertHistory: () => [...alertHistory],
    getBadgeCount: () => badgeCount,
    getPermission: () => permission,
    setPermission(newPermission) {
      permission = newPermission;
    },
    pressAlert(alertId) {
      const alert = alertsById.get(alertId);
      if (!alert) {
        throw new Error(`The tray has no alert with the id "${alertId}"`);
      }
      removeAlert(alertId);
      controls.pressPayload(alert.payload);
    },
    pressPayload(payload) {
      pendingPayloads.push(payload);
      deliverPendingPayloads();
    },
  };

  const tray: NotificationTray = {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = options.permissionResponse;
      }
      return permission;
    },
    // Simulates a user who turns notifications on in the system's settings.
    openSystemSettings: async () => controls.setPermission('granted'),
    async show(alert) {
      if (permission === 'granted') {
        alertsById.set(alert.id, alert);
        alertHistory.push(alert);
        onChange(controls);
      }
    },
    dismiss: async alertId => removeAlert(alertId),
    dismissAll: async () => [...alertsById.keys()].forEach(removeAlert),
    async setBadgeCount(count) {
      badgeCount = count;
      onChange(controls);
    },
    onPress(handler) {
      pressHandlers.add(handler);
      // A phone reports the launching press asynchronously too.
      queueMicrotask(deliverPendingPayloads);
      return () => {
        pressHandlers.delete(handler);
      };
    },
  };

  return { tray, controls };
}
