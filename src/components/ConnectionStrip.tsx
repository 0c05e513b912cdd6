import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../hooks/useStore';
import { selectConnectionStatus, type ConnectionStatus } from '../store/selectors/connectionStatus';
import type { Tone } from '../theme';
import { Strip, type IconName } from './ui';

const APPEARANCES: Record<ConnectionStatus['kind'], { icon: IconName; tone: Tone }> = {
  offline: { icon: 'cloud-offline-outline', tone: 'amber' },
  waiting: { icon: 'cloud-upload-outline', tone: 'amber' },
  refused: { icon: 'alert-circle-outline', tone: 'red' },
};

/** Shown while the device is offline or has unsent work. It opens the Outbox. */
export function ConnectionStrip({ hasGapBelow }: { hasGapBelow?: boolean }) {
  const navigation = useNavigation();
  const status = useAppSelector(selectConnectionStatus);
  if (!status) {
    return null;
  }
  return (
    <Strip
      {...APPEARANCES[status.kind]}
      message={status.message}
      hasGapBelow={hasGapBelow}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
