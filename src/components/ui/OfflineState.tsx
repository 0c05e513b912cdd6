import { EmptyState } from './EmptyState';

/** Replaces content that is not cached while the device is offline. */
export function OfflineState({ message }: { message: string }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="amber"
      title="Not on this phone yet"
      message={message}
    />
  );
}
