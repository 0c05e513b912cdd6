import { difference, isPlainObject, pickBy } from 'es-toolkit';
import { deleteField, FieldValue } from 'firebase/firestore';
import { PAST } from '../support/documents';
import { allowWrite, denyWrite, type ClientWrite } from '../support/writeCase';
import * as writes from './clientWrites';

/** Fields that a write may leave out. */
const OPTIONAL_FIELDS = new Map<ClientWrite, string[]>([
  [writes.RENAME_USER, ['displayName', 'nameTerms']],
  [writes.MARK_NOTIFICATION, ['read']],
  [writes.CREATE_SETTINGS, Object.keys(writes.CREATE_SETTINGS.fields)],
  [writes.UPDATE_SETTINGS, Object.keys(writes.UPDATE_SETTINGS.fields)],
  [writes.EDIT_MESSAGE, ['body', 'mentions']],
  [writes.EDIT_COMMENT, ['body']],
  [writes.CREATE_READ_MARK, ['seenAssignedAt', 'seenThroughAt', 'typingAt']],
  [writes.UPDATE_READ_MARK, difference(Object.keys(writes.UPDATE_READ_MARK.fields), ['updatedAt'])],
]);

/** A string, a list and a map all have a `size()`, so each must be told from the others. */
function getMistypedValues(validValue: unknown): unknown[] {
  return [
    7,
    ...(typeof validValue === 'string' ? [] : ['not valid']),
    ...(Array.isArray(validValue) ? [] : [['user-2']]),
    ...(isPlainObject(validValue) ? [] : [{ 'user-2': true }]),
  ];
}

function createMissingFieldCases(write: ClientWrite) {
  return Object.keys(write.fields).map(field => {
    const createCase = OPTIONAL_FIELDS.get(write)?.includes(field) ? allowWrite : denyWrite;
    return createCase(write, `without ${field}`, { fields: { [field]: undefined } });
  });
}

function createMistypedFieldCases(write: ClientWrite) {
  return Object.entries(write.fields).flatMap(([field, validValue]) =>
    getMistypedValues(validValue).map(value =>
      denyWrite(write, `with ${JSON.stringify(value)} as ${field}`, { fields: { [field]: value } }),
    ),
  );
}

function createForgedTimeCases(write: ClientWrite) {
  const serverTimes = pickBy(write.fields, value => value instanceof FieldValue);
  return Object.keys(serverTimes).map(field =>
    denyWrite(write, `with a client's time as ${field}`, {
      fields: { [field]: new Date(PAST + 1) },
    }),
  );
}

function createImmutableFieldCases(write: ClientWrite) {
  const storedFields = Object.keys(write.storedFields ?? {});
  return difference(storedFields, Object.keys(write.fields)).flatMap(field => [
    denyWrite(write, `that changes ${field}`, { fields: { [field]: 'forged' } }),
    denyWrite(write, `that removes ${field}`, { fields: { [field]: deleteField() } }),
  ]);
}

/** For every kind of client write: extra, missing, mistyped, forged and immutable fields. */
export const SHAPE_CASES = Object.values(writes).flatMap(write => [
  allowWrite(write, 'with valid fields'),
  denyWrite(write, 'with an extra field', { fields: { plan: 'enterprise' } }),
  ...createMissingFieldCases(write),
  ...createMistypedFieldCases(write),
  ...createForgedTimeCases(write),
  ...createImmutableFieldCases(write),
]);
