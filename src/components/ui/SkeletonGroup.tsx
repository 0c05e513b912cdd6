import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../../theme';

const FADE_DURATION_MS = 700;

interface SkeletonGroupProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its placeholder shapes together, and is one loading indicator to screen readers. */
export function SkeletonGroup({ label = 'Loading', style, children }: SkeletonGroupProps) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const createFade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: FADE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([createFade(0.5), createFade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}
