import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { Notice } from './ui';

export const NEEDS_CONNECTION_TEXT = 'Needs a connection';

/** Shows `message` only while the app is offline. */
export function OfflineNotice({ message }: { message: string }) {
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : <Notice kind="warning" icon="cloud-offline-outline" message={message} />;
}
