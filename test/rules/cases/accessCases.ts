import {
  deleteDoc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore';
import { ACTORS, type ActorName } from '../support/actors';
import type { RuleCase } from '../support/ruleCase';
import { ACCESS_TABLE, type AccessRow, type Operation } from './accessTable';

const REQUESTS: Record<Operation, (target: DocumentReference, row: AccessRow) => Promise<unknown>> =
  {
    get: target => getDocFromServer(target),
    list: ({ parent }, { filter }) => getDocsFromServer(filter ? query(parent, filter) : parent),
    create: (target, row) => setDoc(target, row.createFields ?? row.storedFields),
    update: (target, row) => updateDoc(target, row.updateFields ?? row.storedFields),
    delete: target => deleteDoc(target),
  };

function createAccessCase(row: AccessRow, operation: Operation, actorName: ActorName): RuleCase {
  const actor = ACTORS[actorName];
  return {
    title: `${operation} of ${row.path} by ${actorName}`,
    expected: row.allowed[operation]?.includes(actorName) ? 'allowed' : 'denied',
    actor,
    path: row.path,
    // In the users row, the target can be the actor's own document.
    documents:
      operation === 'create'
        ? { [row.path]: null }
        : { [row.path]: row.storedFields, ...actor.documents },
    sendRequest: target => REQUESTS[operation](target, row),
  };
}

const ACTOR_NAMES = Object.keys(ACTORS) as ActorName[];
const OPERATIONS = Object.keys(REQUESTS) as Operation[];

/** Every row × every operation × every actor. */
export const ACCESS_CASES = ACCESS_TABLE.flatMap(row =>
  ACTOR_NAMES.flatMap(actorName =>
    OPERATIONS.map(operation => createAccessCase(row, operation, actorName)),
  ),
);
