/** Each subscription reports the current value first, and returns its unsubscribe function. */
export interface DeviceMonitor {
  onConnectivityChange(handler: (hasNetwork: boolean) => void): () => void;
  onForegroundChange(handler: (isForeground: boolean) => void): () => void;
}
