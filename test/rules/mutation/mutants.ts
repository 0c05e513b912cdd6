import { getCollectionId, getLineNumber } from '../support/sources';

/** The rules with one condition replaced by `true`. */
export interface Mutant {
  line: number;
  condition: string;
  rules: string;
  /** The collections whose rules evaluate the condition. */
  collectionIds: string[];
}

interface Span {
  start: number;
  text: string;
}

const COMMENT = /\/\/.*/g;
const ALLOW_EXPRESSION = /allow [\w, ]+: if ([^;]+)/g;
/** A function named `get…` returns a value. Every other function returns a condition. */
const PREDICATE_EXPRESSION = /function (?!get)\w+\([^)]*\) \{[^}]*?return ([^;]+)/g;
const MATCH_BLOCK = /^ {4}match (\S+) \{$[\s\S]+?^ {4}\}$/gm;
const SHARED_FUNCTION = /^ {4}function (\w+)[\s\S]+?^ {4}\}$/gm;

function trimSpan({ start, text }: Span): Span {
  return { start: start + text.search(/\S/), text: text.trim() };
}

/** Splits `expression` at each `&&` and `||` that is outside parentheses. */
function splitOperands({ start, text }: Span): Span[] {
  const operands: Span[] = [];
  let depth = 0;
  let offset = 0;
  for (const { 0: token, index } of text.matchAll(/[()]|&&|\|\||$/g)) {
    if (token === '(' || token === ')') {
      depth += token === '(' ? 1 : -1;
    } else if (depth === 0) {
      operands.push(trimSpan({ start: start + offset, text: text.slice(offset, index) }));
      offset = index + token.length;
    }
  }
  return operands;
}

function findConditions(expression: Span): Span[] {
  return splitOperands(expression).flatMap(({ start, text }) =>
    text.startsWith('(') && text.endsWith(')')
      ? findConditions({ start: start + 1, text: text.slice(1, -1) })
      : [{ start, text }],
  );
}

/** Follows calls from `position` outwards, through shared functions, to the match blocks. */
function findAffectedCollections(code: string, position: number): string[] {
  const findEnclosingName = (pattern: RegExp) =>
    [...code.matchAll(pattern)].find(
      match => match.index <= position && position < match.index + match[0].length,
    )?.[1];

  const matchPath = findEnclosingName(MATCH_BLOCK);
  if (matchPath) {
    return [getCollectionId(matchPath)];
  }
  const callPattern = new RegExp(`(?<!function )\\b${findEnclosingName(SHARED_FUNCTION)}\\(`, 'g');
  return [...code.matchAll(callPattern)].flatMap(call => findAffectedCollections(code, call.index));
}

export function createMutants(rules: string): Mutant[] {
  const code = rules.replace(COMMENT, comment => ' '.repeat(comment.length));
  return [...code.matchAll(ALLOW_EXPRESSION), ...code.matchAll(PREDICATE_EXPRESSION)]
    .flatMap(({ 0: statement, 1: text = '', index }) =>
      findConditions({ start: index + statement.length - text.length, text }),
    )
    .sort((left, right) => left.start - right.start)
    .map(({ start, text }) => ({
      line: getLineNumber(rules, start),
      condition: text.replace(/\s+/g, ' '),
      rules: `${rules.slice(0, start)}true${rules.slice(start + text.length)}`,
      collectionIds: findAffectedCollections(code, start),
    }));
}
