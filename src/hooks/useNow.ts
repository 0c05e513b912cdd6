import { useEffect, useState } from 'react';
import { selectIsForeground } from '../store/selectors/device';
import { useAppSelector } from './useStore';

/** The time in epoch milliseconds, read again every `intervalMs` while the app is in front. */
export function useNow(intervalMs = 60_000): number {
  const isForeground = useAppSelector(selectIsForeground);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isForeground) {
      return;
    }
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);
  return now;
}
