/** Each subscription reports the current value first, and returns its unsubscribe function. */
export interface DeviceMonitor {
  onConnectivityChange(handler: (hasNetwork: boolean) => void): () => void;
  onForegroundChange(handler: (isForeground: boolean) => void): () => void;
  /** Reports the URL that launched the app, if any, and each URL that is opened later. */
  onLinkOpen(handler: (url: string) => void): () => void;
}
