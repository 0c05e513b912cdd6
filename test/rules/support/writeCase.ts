import { isUndefined, omitBy } from 'es-toolkit';
import { setDoc, updateDoc, type DocumentReference } from 'firebase/firestore';
import { ACTORS, type Actor } from './actors';
import type { Documents, Fields } from './documents';
import type { Outcome, RuleCase } from './ruleCase';

/** A write that the rules allow to the owner. Most cases change one thing about such a write. */
export interface ClientWrite {
  name: string;
  path: string;
  /** The document before the write, or null when the write creates it. */
  storedFields: Fields | null;
  fields: Fields;
}

interface WriteChanges {
  /** Laid over the write's fields. An undefined value leaves the field out. */
  fields?: Fields;
  documents?: Documents;
  actor?: Actor;
  path?: string;
  sendRequest?: (target: DocumentReference) => Promise<unknown>;
}

function createWriteCase(
  expected: Outcome,
  write: ClientWrite,
  description: string,
  { fields: fieldChanges, documents, ...overrides }: WriteChanges = {},
): RuleCase {
  const path = overrides.path ?? write.path;
  const fields = omitBy({ ...write.fields, ...fieldChanges }, isUndefined);
  return {
    title: `${write.name} ${description}`,
    expected,
    actor: ACTORS.owner,
    path,
    documents: { [path]: write.storedFields, ...documents },
    sendRequest: target =>
      write.storedFields ? updateDoc(target, fields) : setDoc(target, fields),
    ...overrides,
  };
}

export function allowWrite(write: ClientWrite, description: string, changes?: WriteChanges) {
  return createWriteCase('allowed', write, description, changes);
}

export function denyWrite(write: ClientWrite, description: string, changes: WriteChanges) {
  return createWriteCase('denied', write, description, changes);
}
