import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

/** Reads the asynchronous system setting once, so components know it on their first render. */
export function ReducedMotionProvider({ children }: PropsWithChildren) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
