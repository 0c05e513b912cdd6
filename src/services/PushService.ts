import type { TrayAlert } from './NotificationTray';

export interface PushService {
  /** Resolves to the device's push token, or to null when permission is denied. */
  register(): Promise<string | null>;
  /**
   * Reports each pushed notification document, unvalidated, with timestamps in epoch milliseconds.
   * Returns the unsubscribe function.
   */
  onReceive(handler: (notification: unknown) => void): () => void;
  show(notification: TrayAlert): Promise<void>;
}
