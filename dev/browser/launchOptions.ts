import type { TrayPermission } from '../../src/services/NotificationTray';

export interface LaunchOptions {
  /** Whether a wide window shows the app in a phone-sized frame. */
  frame: boolean;
  /** False starts the app without a `PushService`, as the release does. */
  push: boolean;
  permission: TrayPermission;
  /** The user's answer when the app requests an undetermined permission. */
  permissionResponse: 'granted' | 'denied';
  /** The payload of the alert whose press launched the app. */
  launchPayload?: unknown;
  /** The link that launched the app, such as `intray://item/OPS-14`. */
  launchUrl?: string;
}

const DEFAULT_OPTIONS: LaunchOptions = {
  frame: true,
  push: true,
  permission: 'granted',
  permissionResponse: 'granted',
};

/** Returns a query string such as `?launch={"push":false}`. */
export function formatLaunchOptions(options: Partial<LaunchOptions>): string {
  return `?${new URLSearchParams({ launch: JSON.stringify(options) })}`;
}

export function parseLaunchOptions(queryString: string): LaunchOptions {
  const json = new URLSearchParams(queryString).get('launch') ?? '{}';
  return { ...DEFAULT_OPTIONS, ...JSON.parse(json) };
}
