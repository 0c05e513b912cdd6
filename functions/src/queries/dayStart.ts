import moment from 'moment';
import { getDayInZone, type CalendarDay } from '../../../domain/calendar';

/** Every time zone's offset from UTC is a multiple of this, and less than a day. */
const OFFSET_STEP_MS = moment.duration(15, 'minutes').asMilliseconds();
const STEPS_PER_DAY = 96;

/**
 * The first instant of `day` in `timeZone`. A binary search needs no special case for zones that
 * change their clocks at midnight.
 */
export function getDayStart(day: CalendarDay, timeZone: string): Date {
  const getInstant = (step: number) => moment.utc(day).valueOf() + step * OFFSET_STEP_MS;
  let lowStep = -STEPS_PER_DAY;
  let highStep = STEPS_PER_DAY;
  while (lowStep < highStep) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (getDayInZone(getInstant(middleStep), timeZone) < day) {
      lowStep = middleStep + 1;
    } else {
      highStep = middleStep;
    }
  }
  return new Date(getInstant(lowStep));
}
