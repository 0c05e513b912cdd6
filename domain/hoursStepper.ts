import { clamp } from 'es-toolkit';
import { parseHours } from './hours';
import { LIMITS } from './limits';

/** The hours one step from the typed `text`, within an entry's range. Invalid text counts as 0. */
export function stepHours(text: string, direction: 1 | -1): number {
  const parsed = parseHours(text);
  const hours = (parsed.ok ? parsed.hours : 0) + direction * LIMITS.hoursStep;
  return clamp(hours, LIMITS.hoursStep, LIMITS.hoursPerDay);
}
