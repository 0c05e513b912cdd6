import { useNavigation } from '@react-navigation/native';
import { ConnectionStatusStrip } from './ConnectionStatusStrip';

/** Shown while the device is offline or has unsent work. It opens the Outbox. */
export function ConnectionStrip({ hasGapBelow }: { hasGapBelow?: boolean }) {
  const navigation = useNavigation();
  return (
    <ConnectionStatusStrip
      hasGapBelow={hasGapBelow}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
