import { omit } from 'es-toolkit';
import { encodeTimestamps } from '../../../domain/timestamps';
import { createItem, createOrganization, createProject, createUser } from '../../support/factories';

export type Fields = Record<string, unknown>;

/** Documents by path. Null stands for an absent document. */
export type Documents = Record<string, Fields | null>;

/** The user whom the factories' defaults belong to. */
export const OWNER_ID = 'user-1';
export const LEAD_ID = 'user-2';
export const MEMBER_ID = 'user-3';

export const ITEM_ADDRESS = { itemId: 'item-1', projectId: 'project-1' };

/** Earlier than the emulator's clock, which the factories' `NOW` need not be. */
export const PAST = Date.UTC(2020, 0, 1);

/** Converts a model to the fields that Firestore stores. */
export function toFields(model: object): Fields {
  return omit(encodeTimestamps({ ...model }), ['id']);
}

export function createProjectFields(overrides = {}): Fields {
  return toFields(createProject({ memberIds: [OWNER_ID, LEAD_ID, MEMBER_ID], ...overrides }));
}

/** Stored for every case. The owner belongs to `project-1`, but not to `project-2`. */
export const BASE_DOCUMENTS: Documents = {
  'organizations/org-1': toFields(createOrganization()),
  [`users/${OWNER_ID}`]: toFields(createUser()),
  'projects/project-1': createProjectFields(),
  'projects/project-2': createProjectFields({ id: 'project-2', memberIds: ['colleague'] }),
  'workItems/item-1': toFields(createItem()),
  'workItems/item-2': toFields(createItem({ number: 2, projectId: 'project-2' })),
};

export const ARCHIVED_PROJECT = { 'projects/project-1': createProjectFields({ archived: true }) };
export const DELETED_ITEM = { 'workItems/item-1': null };
