import { EmptyState } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasWaitingPreferences } from '../../store/selectors/connectionStatus';

export function EmptyOutbox() {
  const hasWaitingPreferences = useAppSelector(selectHasWaitingPreferences);
  return hasWaitingPreferences ? (
    <EmptyState
      icon="cloud-upload-outline"
      tone="amber"
      title="Waiting for a connection"
      message="Your settings and what you have read are saved here, and send by themselves when you are back online."
    />
  ) : (
    <EmptyState
      icon="checkmark-done"
      title="Everything is sent"
      message="Messages, comments, time and changes wait here while you are offline, and send by themselves."
    />
  );
}
