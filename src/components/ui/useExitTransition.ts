import { useEffect, useRef, useState, type ReactNode } from 'react';

/**
 * Keeps the last visible `children` mounted until `finishExit` is called, so a caller may clear
 * its data as it closes a modal. Calls `onHidden` after they have unmounted.
 */
export function useExitTransition(isVisible: boolean, children: ReactNode, onHidden?: () => void) {
  const [retained, setRetained] = useState<{ children: ReactNode } | null>(null);
  if (isVisible && (retained === null || retained.children !== children)) {
    setRetained({ children });
  }

  const isMounted = retained !== null;
  const wasMountedRef = useRef(false);
  useEffect(() => {
    const hasUnmounted = wasMountedRef.current && !isMounted;
    wasMountedRef.current = isMounted;
    if (hasUnmounted) {
      onHidden?.();
    }
  }, [isMounted, onHidden]);

  return { content: retained?.children, isMounted, finishExit: () => setRetained(null) };
}
