import { range } from 'es-toolkit';
import { deleteField, updateDoc, type DocumentReference } from 'firebase/firestore';
import moment from 'moment';
import { LIMITS } from '../../../domain/limits';
import { getUserItemId, TOGGLE_NAMES } from '../../../domain/models';
import { ACTORS } from '../support/actors';
import { ARCHIVED_PROJECT, DELETED_ITEM, LEAD_ID, OWNER_ID, PAST } from '../support/documents';
import { allowWrite, denyWrite } from '../support/writeCase';
import { CREATE_READ_MARK, RENAME_USER, UPDATE_READ_MARK, UPDATE_SETTINGS } from './clientWrites';

const PRIVILEGED_VALUES = {
  role: 'admin',
  orgId: 'org-2',
  projectIds: ['project-1', 'project-2'],
  email: 'invitee@example.test',
  validAfter: -1,
};

const LONGEST_NAME_TERMS = Object.fromEntries(
  range(LIMITS.nameTermsLength / 12).map(index => [String(index).padStart(12, 'a'), true]),
);

const PROFILE_CASES = [
  denyWrite(RENAME_USER, 'with text inside nameTerms', { fields: { nameTerms: { _maya: 'on' } } }),
  allowWrite(RENAME_USER, 'with the longest nameTerms', {
    fields: { nameTerms: LONGEST_NAME_TERMS },
  }),
  denyWrite(RENAME_USER, 'with oversized nameTerms', {
    fields: { nameTerms: { ...LONGEST_NAME_TERMS, _: true } },
  }),
  ...Object.entries(PRIVILEGED_VALUES).map(([field, value]) =>
    denyWrite(RENAME_USER, `that escalates ${field}`, { fields: { [field]: value } }),
  ),
  denyWrite(RENAME_USER, 'that reactivates the user', {
    documents: ACTORS.deactivated.documents,
    fields: { active: true },
  }),
];

function createFlags(count: number) {
  return Object.fromEntries(range(count).map(index => [`id-${index}`, true]));
}

const SETTINGS_CASES = [
  ...TOGGLE_NAMES.map(name =>
    allowWrite(UPDATE_SETTINGS, `of the toggle ${name}`, {
      fields: { toggles: { [name]: false } },
    }),
  ),
  denyWrite(UPDATE_SETTINGS, 'of an unknown toggle', { fields: { toggles: { premium: true } } }),
  ...['toggles', 'mutedItems', 'dismissedShares'].map(field =>
    denyWrite(UPDATE_SETTINGS, `with text inside ${field}`, {
      fields: { [field]: { mail: 'on' } },
    }),
  ),
  ...['mutedItems', 'dismissedShares'].flatMap(field => [
    allowWrite(UPDATE_SETTINGS, `with the most ${field}`, {
      fields: { [field]: createFlags(LIMITS.flagsPerUser) },
    }),
    denyWrite(UPDATE_SETTINGS, `with too many ${field}`, {
      fields: { [field]: createFlags(LIMITS.flagsPerUser + 1) },
    }),
  ]),
  allowWrite(UPDATE_SETTINGS, 'that clears the push token', { fields: { pushToken: null } }),
  allowWrite(UPDATE_SETTINGS, 'with the longest push token', {
    fields: { pushToken: 'a'.repeat(LIMITS.pushTokenLength) },
  }),
  denyWrite(UPDATE_SETTINGS, 'with an oversized push token', {
    fields: { pushToken: 'a'.repeat(LIMITS.pushTokenLength + 1) },
  }),
];

/** Reads the clock at the time of the request, however long earlier cases took. */
function setFutureTime(field: string, minutes: number) {
  return {
    sendRequest: (target: DocumentReference) =>
      updateDoc(target, {
        ...UPDATE_READ_MARK.fields,
        [field]: moment().add(minutes, 'minutes').toDate(),
      }),
  };
}

const SEEN_TIME_CASES = ['seenAssignedAt', 'seenThroughAt'].flatMap(field => [
  allowWrite(UPDATE_READ_MARK, `that repeats ${field}`, { fields: { [field]: new Date(PAST) } }),
  denyWrite(UPDATE_READ_MARK, `that lowers ${field}`, { fields: { [field]: new Date(PAST - 1) } }),
  denyWrite(UPDATE_READ_MARK, `that removes ${field}`, { fields: { [field]: deleteField() } }),
  allowWrite(UPDATE_READ_MARK, `with ${field} 4 minutes ahead`, setFutureTime(field, 4)),
  denyWrite(UPDATE_READ_MARK, `with ${field} 10 minutes ahead`, setFutureTime(field, 10)),
]);

const READ_MARK_CASES = [
  ...[CREATE_READ_MARK, UPDATE_READ_MARK].flatMap(write => [
    allowWrite(write, 'in an archived project', { documents: ARCHIVED_PROJECT }),
    allowWrite(write, 'that stops typing', { fields: { typingAt: null } }),
    denyWrite(write, 'on a deleted item', { documents: DELETED_ITEM }),
    denyWrite(write, 'with a forged userId', { fields: { userId: LEAD_ID } }),
    denyWrite(write, "under another user's document id", {
      path: `readMarks/${getUserItemId(LEAD_ID, 'item-1')}`,
    }),
  ]),
  denyWrite(CREATE_READ_MARK, "on another project's item", {
    path: `readMarks/${getUserItemId(OWNER_ID, 'item-2')}`,
    fields: { itemId: 'item-2' },
  }),
];

/** The profile, settings and read marks. */
export const PERSONAL_CASES = [
  ...PROFILE_CASES,
  ...SETTINGS_CASES,
  ...SEEN_TIME_CASES,
  ...READ_MARK_CASES,
];
