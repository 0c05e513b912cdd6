import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry?(): void;
}

export function ErrorState({ title = 'This did not load', message, onRetry }: ErrorStateProps) {
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={title}
      message={message}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
