import type { CalendarDay } from '../../../domain/calendar';
import { formatDayAndTime } from '../../../domain/timeText';

const MINUTE_MS = 60_000;

/** "just now", "5 min ago", and after an hour the time of `epochMs`. */
export function formatAge(epochMs: number, now: number, today: CalendarDay): string {
  const minuteCount = Math.floor((now - epochMs) / MINUTE_MS);
  if (minuteCount < 1) {
    return 'just now';
  }
  return minuteCount < 60 ? `${minuteCount} min ago` : formatDayAndTime(epochMs, today);
}
