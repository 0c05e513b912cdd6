import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsForeground } from '../../store/selectors/device';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns epoch milliseconds that keep advancing while the screen is in view. */
export function useCurrentTime(): number {
  const isForeground = useAppSelector(selectIsForeground);
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      if (!isForeground) {
        return;
      }
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isForeground]),
  );
  return now;
}
