import { uniq } from 'es-toolkit';
import { emailField } from './fields';

export interface EmailList {
  /** Valid addresses: in lower case, without repeats, in the order of the text. */
  emails: string[];
  /** The parts of the text that are neither an address nor a name or cell that accompanies one. */
  invalidFragments: string[];
}

/** Zero-width characters and direction marks, which contact apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const QUOTED_NAME = /"[^"\n]*"\s*</g;
/** `First Last <` or `Last, First <`. A `Last` with a dot may be a mistyped address, so it stays. */
const UNQUOTED_NAME = /(^|[\s,;>])(?:[^@.<>,;\r\n]{1,60},)?[^@<>,;\r\n]{0,100}</g;
const ENTRY_SEPARATORS = /[,;、<>\t\r\n]/;
const LEADING_PUNCTUATION = /^(["'“‘([•]+|[-*]$)/;
const TRAILING_PUNCTUATION = /["'”’)\].]{1,5}$/;
const MAILTO_LINK = /^mailto:([^?]*).*/i;
/** A first row without an address, in which a cell is the title of the address column. */
const HEADER_ROW = /^(?:[^@\n]*\t)?e-?mails?(?: address(?:es)?)?(?:\t[^@\n]*)?\r?\n/i;
const LIST_NUMBER = /^ *\d{1,3}[.)] /gm;

/** Spreadsheet cells are separated by tabs. A row without an address is kept, to be reported. */
function removeOtherColumns(row: string): string {
  const addressCells = row.split('\t').filter(cell => cell.includes('@'));
  return addressCells.length > 0 ? addressCells.join('\t') : row;
}

function removeDisplayNames(text: string): string {
  return text.replace(QUOTED_NAME, '<').replace(UNQUOTED_NAME, '$1<');
}

/** An entry without an address stays whole, so that it is reported as one fragment. */
function splitEntry(entry: string): string[] {
  return entry.includes('@') ? entry.split(/\s+/) : [entry.trim()];
}

function unwrapFragment(fragment: string): string {
  return fragment
    .replace(LEADING_PUNCTUATION, '')
    .replace(TRAILING_PUNCTUATION, '')
    .replace(MAILTO_LINK, '$1');
}

/** Parses addresses that were typed, or pasted from a mail client, a spreadsheet or a document. */
export function parseEmailList(text: string): EmailList {
  const rows = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(HEADER_ROW, '')
    .replace(LIST_NUMBER, '')
    .split('\n');
  const fragments = removeDisplayNames(rows.map(removeOtherColumns).join('\n'))
    .split(ENTRY_SEPARATORS)
    .flatMap(splitEntry)
    .map(unwrapFragment)
    .filter(fragment => fragment !== '');

  const emails: string[] = [];
  const invalidFragments: string[] = [];
  for (const fragment of fragments) {
    const result = emailField.safeParse(fragment);
    if (result.success) {
      emails.push(result.data);
    } else {
      invalidFragments.push(fragment);
    }
  }
  return { emails: uniq(emails), invalidFragments: uniq(invalidFragments) };
}
