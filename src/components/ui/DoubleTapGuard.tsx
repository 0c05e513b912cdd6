import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's limit for the interval between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Absorbs touches on its parent for a moment after it mounts, so that the second tap of a double
 * tap does not press a control that the first tap put there. Change its `key` to restart it.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) {
    return null;
  }
  return (
    <View
      testID="double-tap-guard"
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
