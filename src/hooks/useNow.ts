import { useEffect, useState } from 'react';
import { selectIsForeground } from '../store/selectors/device';
import { useAppSelector } from './useStore';

/** A reading this recent is kept, so that mounting does not render the caller twice. */
const TOLERANCE_MS = 1000;

/** The time in epoch milliseconds, read again every `intervalMs` while the app is in front. */
export function useNow(intervalMs = 60_000): number {
  const isForeground = useAppSelector(selectIsForeground);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const currentTime = Date.now();
    setNow(previous => (Math.abs(currentTime - previous) < TOLERANCE_MS ? previous : currentTime));
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);
  return now;
}
