import { projectKeyField } from './fields';
import { foldText } from './text';

const PREFIX_LENGTHS = [3, 4, 5, 6];
const MAX_INITIAL_COUNT = 6;

/** The initials of `name`, else its first letters. Empty if no valid key outside `usedKeys` results. */
export function suggestProjectKey(name: string, usedKeys: string[]): string {
  const words =
    foldText(name)
      .replace(/['’]/g, '')
      .toUpperCase()
      .match(/[A-Z]+/g) ?? [];
  const initials = words
    .slice(0, MAX_INITIAL_COUNT)
    .map(word => word[0])
    .join('');
  const prefixes = PREFIX_LENGTHS.map(length => words.join('').slice(0, length));
  const isAvailable = (key: string) =>
    projectKeyField.safeParse(key).success && !usedKeys.includes(key);
  return [initials, ...prefixes].find(isAvailable) ?? '';
}
