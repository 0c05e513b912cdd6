import { useAppSelector } from '../hooks/useStore';
import { selectConnectionStatus, type ConnectionStatus } from '../store/selectors/connectionStatus';
import type { Tone } from '../theme';
import { Strip, type IconName } from './ui';

const APPEARANCES: Record<ConnectionStatus['kind'], { icon: IconName; tone: Tone }> = {
  offline: { icon: 'cloud-offline-outline', tone: 'amber' },
  waiting: { icon: 'cloud-upload-outline', tone: 'amber' },
  refused: { icon: 'alert-circle-outline', tone: 'red' },
};

interface ConnectionStatusStripProps {
  hasGapBelow?: boolean;
  onPress(): void;
}

/** `ConnectionStrip` for use outside of a navigator. */
export function ConnectionStatusStrip({ hasGapBelow, onPress }: ConnectionStatusStripProps) {
  const status = useAppSelector(selectConnectionStatus);
  if (!status) {
    return null;
  }
  return (
    <Strip
      {...APPEARANCES[status.kind]}
      message={status.message}
      hasGapBelow={hasGapBelow}
      onPress={onPress}
    />
  );
}
