import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';
import { useAppTheme } from '../../theme';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 0.8;

/** Follows a downward drag on the view with `panHandlers`, and calls `onClose` past a threshold. */
export function useDragToClose(onClose: () => void) {
  const { durationsMs } = useAppTheme();
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  // Created once: a new responder would lose the state of a drag in progress.
  const [drag] = useState(() => {
    const translateY = new Animated.Value(0);
    const resetPosition = () =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: durationsMs.enter,
        useNativeDriver: false,
      }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy, vy }) => {
        resetPosition();
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) {
          onCloseRef.current();
        }
      },
      onPanResponderTerminate: resetPosition,
    });
    return { translateY, panHandlers };
  });

  return drag;
}
