const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;
const CJK_CHARACTER = /[\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;
/** A flag, or a pictograph with its modifiers and the pictographs joined to it. */
const FIRST_EMOJI =
  /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*/u;

/** Returns the first letters of the first and last word of `name`. A CJK name gives one character. */
export function getInitials(name: string): string {
  const [first, ...others] = name.split(/\s+/).flatMap(word => word.match(FIRST_LETTER) ?? []);
  if (first === undefined) {
    return name.match(FIRST_EMOJI)?.[0] ?? '?';
  }
  if (CJK_CHARACTER.test(first)) {
    return first;
  }
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
