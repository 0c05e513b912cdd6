import { maxBy, partition } from 'es-toolkit';
import { LIMITS } from './limits';
import type { User } from './models';
import { foldText, type TextRange } from './text';

/** A mention is `@` and a display name in the text, with the user's id stored beside the text. */

type NamedUser = Pick<User, 'id' | 'displayName'>;

interface MentionRange extends TextRange {
  /** More than one for namesakes. */
  userIds: string[];
}

/** Cased letters only: in scripts without spaces, such as Chinese, text may touch a mention. */
const WORD_CHARACTER = /[\p{Lu}\p{Ll}\d]/u;

function isWordCharacter(text: string, index: number): boolean {
  return WORD_CHARACTER.test(text.charAt(index));
}

/** Finds each `@Name` of `users`, ignoring case and accents. The longest name wins. */
export function findMentionRanges(text: string, users: NamedUser[]): MentionRange[] {
  return [...text.matchAll(/@(?=[^\s@])/g)].flatMap(({ index: start }) => {
    if (isWordCharacter(text, start - 1)) {
      return [];
    }
    const matches = users
      .map(user => ({ user, end: start + 1 + user.displayName.length }))
      .filter(({ end }) => end <= text.length && !isWordCharacter(text, end))
      .filter(
        ({ user, end }) => foldText(text.slice(start + 1, end)) === foldText(user.displayName),
      );
    const end = maxBy(matches, match => match.end)?.end;
    const userIds = matches.filter(match => match.end === end).map(({ user }) => user.id);
    return end === undefined ? [] : [{ start, end, userIds }];
  });
}

/**
 * The ids of the `users` whom `text` mentions. A name that several users share stands for one of
 * `pickedIds` each time it occurs, and for nobody if none of them was picked.
 */
export function resolveMentionIds(text: string, users: NamedUser[], pickedIds: string[]): string[] {
  const mentionIds: string[] = [];
  for (const { userIds } of findMentionRanges(text, users)) {
    const candidateIds =
      userIds.length === 1 ? userIds : pickedIds.filter(id => userIds.includes(id));
    const userId = candidateIds.find(id => !mentionIds.includes(id));
    if (userId) {
      mentionIds.push(userId);
    }
  }
  return mentionIds;
}

/** The `@` and partial name that end at `cursorIndex`, or null if no mention is being typed. */
export function findMentionQuery(text: string, cursorIndex: number) {
  const textBeforeCursor = text.slice(0, cursorIndex);
  const start = textBeforeCursor.lastIndexOf('@');
  const query = textBeforeCursor.slice(start + 1);
  const isMention =
    start >= 0 &&
    !isWordCharacter(text, start - 1) &&
    query.length <= LIMITS.displayNameLength &&
    !/^\s|\n/.test(query);
  return isMention ? { start, end: textBeforeCursor.length, query } : null;
}

/** The `users` whose name begins with `query`, then those with a later word that does. */
export function matchMentionQuery<Match extends NamedUser>(users: Match[], query: string): Match[] {
  const normalizeName = (text: string) => ` ${foldText(text).replaceAll('-', ' ')}`;
  const normalizedQuery = normalizeName(query);
  return partition(
    users.filter(user => normalizeName(user.displayName).includes(normalizedQuery)),
    user => normalizeName(user.displayName).startsWith(normalizedQuery),
  ).flat();
}

export interface TextEdit {
  text: string;
  cursorIndex: number;
}

/** Replaces `range` with a mention of `displayName` and one space. */
export function insertMention(text: string, range: TextRange, displayName: string): TextEdit {
  const prefix = `${text.slice(0, range.start)}@${displayName} `;
  return { text: prefix + text.slice(range.end).replace(/^ /, ''), cursorIndex: prefix.length };
}

/** Inserts `@` at `cursorIndex`, after a space if it would otherwise join a word. */
export function insertMentionSign(text: string, cursorIndex: number): TextEdit {
  const prefix = text.slice(0, cursorIndex) + (isWordCharacter(text, cursorIndex - 1) ? ' @' : '@');
  return { text: prefix + text.slice(cursorIndex), cursorIndex: prefix.length };
}
