import { getFirstName } from './people';
import { formatCount, joinWithAnd } from './text';

const MAX_LISTED_NAMES = 3;

/** "Leo", "Leo and Maya", "Leo, Maya and Ravi" or "Leo, Maya and 2 others". */
function formatFirstNames(displayNames: string[]): string {
  const names = displayNames.map(getFirstName);
  const shownCount = MAX_LISTED_NAMES - 1;
  const parts =
    names.length > MAX_LISTED_NAMES
      ? [...names.slice(0, shownCount), formatCount(names.length - shownCount, 'other')]
      : names;
  return joinWithAnd(parts);
}

/** Returns null for no names. */
export function formatTyping(displayNames: string[]): string | null {
  const verb = displayNames.length === 1 ? 'is' : 'are';
  return displayNames.length > 0 ? `${formatFirstNames(displayNames)} ${verb} typing…` : null;
}

/** Returns null for no names. */
export function formatSeenBy(displayNames: string[]): string | null {
  return displayNames.length > 0 ? `Seen by ${formatFirstNames(displayNames)}` : null;
}
