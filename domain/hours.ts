import { z } from 'zod';
import { entryHoursField, estimateHoursField } from './fields';
import { LIMITS } from './limits';
import { collapseWhitespace } from './text';

export type ParsedHours = { ok: true; hours: number } | { ok: false; message: string };

const MINUTES_PER_HOUR = 60;

const DECIMAL = String.raw`(\d+\.?\d*|\.\d+)`;
const HOUR_UNIT = ' ?(?:h|hrs?|hours?)';
const MINUTE_UNIT = ' ?(?:m|mins?|minutes?)';

/** Group 1 captures the hours and group 2 the minutes. Either can be empty. */
const DURATION_PATTERNS = [
  new RegExp(`^${DECIMAL}(?:${HOUR_UNIT})?()$`),
  new RegExp(`^()${DECIMAL}${MINUTE_UNIT}$`),
  new RegExp(`^([0-9]*) ?: ?([0-5][0-9])(?:${HOUR_UNIT})?$`),
  new RegExp(`^([0-9]+)${HOUR_UNIT} ?([0-5]?[0-9])(?:${MINUTE_UNIT})?$`),
];

/** A separator that can be decimal or grouping (`1,500`), `1 30`, or one minute digit (`1:5`). */
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2}\.\d{3}(?!\d)|\d+ \d+$|\d*:\d$)/;

/** `formatHours(2.25)` is "2.25 h". Digits are not grouped, so `parseHours` reads it back. */
export function formatHours(hours: number): string {
  return `${hours} h`;
}

/**
 * Reads `1.5`, `1,5`, `.5`, `1:30`, `1h 30m` or `90m` as a multiple of `LIMITS.hoursStep`.
 * The fields below also check the range.
 */
export function parseHours(text: string): ParsedHours {
  const typedText = collapseWhitespace(text.normalize('NFKC'));
  const normalizedText = typedText.toLowerCase().replace(',', '.');
  if (AMBIGUOUS_PATTERN.test(normalizedText)) {
    return {
      ok: false,
      message: `“${typedText}” can be read in two ways. Write it like 1.5, 1:30 or 1500.`,
    };
  }

  const match = DURATION_PATTERNS.map(pattern => pattern.exec(normalizedText)).find(Boolean);
  if (!match) {
    return { ok: false, message: 'Enter hours like 1.5, 1:30 or 1h 30m.' };
  }

  const hours = Number(match[1]) + Number(match[2]) / MINUTES_PER_HOUR;
  const lowerHours = Math.floor(hours / LIMITS.hoursStep) * LIMITS.hoursStep;
  if (hours !== lowerHours) {
    const nearestValidHours = [lowerHours, lowerHours + LIMITS.hoursStep].filter(
      value => value > 0,
    );
    return {
      ok: false,
      message: `Hours go in steps of ${LIMITS.hoursStep}. Try ${nearestValidHours.join(' or ')}.`,
    };
  }
  return { ok: true, hours };
}

function transformHoursText(text: string, context: z.RefinementCtx): number {
  const result = parseHours(text);
  if (!result.ok) {
    context.addIssue(result.message);
    return z.NEVER;
  }
  return result.hours;
}

/** A form field: typed text in, the hours of a time entry out. */
export const entryHoursTextField = z.string().transform(transformHoursText).pipe(entryHoursField);

/** A form field: typed text in, an estimate out. Blank text is no estimate. */
export const estimateHoursTextField = z
  .string()
  .trim()
  .transform((text, context) => (text === '' ? null : transformHoursText(text, context)))
  .pipe(estimateHoursField.nullable());
