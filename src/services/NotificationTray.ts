export type AlertChannel = 'assigned' | 'shared' | 'mention' | 'rejected' | 'chat' | 'summary';

export type TrayPermission = 'granted' | 'denied' | 'undetermined';

export interface TrayAlert {
  /** Showing an id again replaces the earlier alert. */
  id: string;
  channel: AlertChannel;
  /** Plain text. An implementation escapes it where the platform parses markup. */
  title: string;
  body: string;
  /** Passed back to the `onPress` handler. */
  payload: Record<string, string>;
}

/** The system's notification tray and the app icon's badge. */
export interface NotificationTray {
  getPermission(): Promise<TrayPermission>;
  requestPermission(): Promise<TrayPermission>;
  openSystemSettings(): Promise<void>;
  show(alert: TrayAlert): Promise<void>;
  dismiss(alertId: string): Promise<void>;
  dismissAll(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /**
   * Reports each press once, including one that launched the app or preceded the subscription.
   * The payload is unvalidated. Returns the unsubscribe function.
   */
  onPress(handler: (payload: unknown) => void): () => void;
}
