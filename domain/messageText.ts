import { sortBy } from 'es-toolkit';
import { find as findLinks } from 'linkifyjs';
import { z } from 'zod';
import { messageBodyField } from './fields';
import { parseItemKey } from './itemLinks';
import { LIMITS } from './limits';
import { findMentionRanges } from './mentions';
import type { User } from './models';
import type { TextRange } from './text';

export const messageContentSchema = z.object({
  body: messageBodyField,
  mentions: z
    .array(z.string())
    .max(
      LIMITS.mentionsPerMessage,
      `A message can mention at most ${LIMITS.mentionsPerMessage} people.`,
    ),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

export const DELETED_MESSAGE_TEXT = 'Message deleted';

export type MessageLink = { kind: 'url'; url: string } | { kind: 'itemKey'; itemKey: string };
type Markup = MessageLink | { kind: 'mention' };
type MarkupRange = TextRange & { markup: Markup };
export type MessageSpan = (Markup | { kind: 'text' }) & { text: string };

/** Excludes other schemes, and bare names such as `setup.py` that end in a top-level domain. */
const WEB_ADDRESS_START = /^(https?:\/\/|www\.)/i;
const WEB_ADDRESS_MARKER = /:\/\/|www\./i;
const HYPHENATED_WORD = /\w+(-\w+)*/g;

function findUrlRanges(text: string): MarkupRange[] {
  // linkifyjs builds its parser on first use, which most chats never need.
  const links = WEB_ADDRESS_MARKER.test(text)
    ? findLinks(text, 'url', { defaultProtocol: 'https' })
    : [];
  return links
    .filter(link => WEB_ADDRESS_START.test(link.value))
    .map(({ start, end, href }) => ({ start, end, markup: { kind: 'url', url: href } }));
}

function findItemKeyRanges(text: string, projectKeys: string[]): MarkupRange[] {
  return [...text.matchAll(HYPHENATED_WORD)].flatMap(({ 0: word, index: start }) => {
    const itemKey = parseItemKey(word);
    return itemKey && projectKeys.some(projectKey => itemKey.startsWith(`${projectKey}-`))
      ? [{ start, end: start + word.length, markup: { kind: 'itemKey', itemKey } }]
      : [];
  });
}

/** Splits `text` into spans that join to `text`. Only keys of `projectKeys` link, so UTF-8 is text. */
export function parseMessageText(
  text: string,
  mentionedUsers: User[],
  projectKeys: string[],
): MessageSpan[] {
  const ranges = [
    ...findUrlRanges(text),
    ...findItemKeyRanges(text, projectKeys),
    ...findMentionRanges(text, mentionedUsers).map(({ start, end }): MarkupRange => ({
      start,
      end,
      markup: { kind: 'mention' },
    })),
  ];
  const spans: MessageSpan[] = [];
  let index = 0;
  for (const { start, end, markup } of sortBy(ranges, ['start'])) {
    if (start >= index) {
      spans.push({ kind: 'text', text: text.slice(index, start) });
      spans.push({ ...markup, text: text.slice(start, end) });
      index = end;
    }
  }
  spans.push({ kind: 'text', text: text.slice(index) });
  return spans.filter(span => span.text !== '');
}

const UP_TO_THREE_EMOJI =
  /^(\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*){1,3}$/u;

export function isEmojiOnly(text: string): boolean {
  return UP_TO_THREE_EMOJI.test(text);
}

/** Hebrew, Arabic and the scripts between them, and their presentation forms. */
const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}
