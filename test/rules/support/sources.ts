import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../../dev/projectRoot';

export const RULES_SOURCE = readFileSync(path.join(PROJECT_ROOT, 'firestore.rules'), 'utf8');

/** Reads the TypeScript files under `directory`, without tests. `file` is an absolute path. */
export function readSourceFiles(directory: string): { file: string; text: string }[] {
  const root = path.join(PROJECT_ROOT, directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .map(name => path.join(root, name))
    .map(file => ({ file, text: readFileSync(file, 'utf8') }));
}

/** The id of the collection that holds `documentPath`, which may contain wildcards. */
export function getCollectionId(documentPath: string): string {
  return path.posix.basename(path.posix.dirname(documentPath));
}

/** The first group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function getLineNumber(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}

const MATCH_STATEMENT = /match \/(?!databases\/)(\S+) \{/g;
const COLLECTION_CALL = /(?:createCollection|\.collection(?:Group)?)(?:<.*>)?\(\s*['`](.+?)['`]/g;

/** Every collection that the rules or the functions name. */
export function listCollectionIds(): Set<string> {
  const ruleCollections = findCaptures(RULES_SOURCE, MATCH_STATEMENT).map(getCollectionId);
  const functionCollections = readSourceFiles('functions/src')
    .flatMap(({ text }) => findCaptures(text, COLLECTION_CALL))
    .map(collectionPath => path.posix.basename(collectionPath));
  return new Set([...ruleCollections, ...functionCollections]);
}
