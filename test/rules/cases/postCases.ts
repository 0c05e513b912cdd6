import { range } from 'es-toolkit';
import { deleteDoc } from 'firebase/firestore';
import { LIMITS } from '../../../domain/limits';
import { COMMENT_KINDS } from '../../../domain/models';
import { ACTORS } from '../support/actors';
import {
  ARCHIVED_PROJECT,
  createProjectFields,
  DELETED_ITEM,
  LEAD_ID,
  MEMBER_ID,
  OWNER_ID,
} from '../support/documents';
import { allowWrite, denyWrite } from '../support/writeCase';
import {
  CREATE_COMMENT,
  CREATE_MESSAGE,
  DELETE_MESSAGE,
  EDIT_COMMENT,
  EDIT_MESSAGE,
} from './clientWrites';

const POST_WRITES = [CREATE_MESSAGE, EDIT_MESSAGE, DELETE_MESSAGE, CREATE_COMMENT, EDIT_COMMENT];

const PARENT_CASES = POST_WRITES.flatMap(write => [
  denyWrite(write, 'in an archived project', { documents: ARCHIVED_PROJECT }),
  denyWrite(write, 'on a deleted item', { documents: DELETED_ITEM }),
]);

const CREATION_CASES = [
  { write: CREATE_MESSAGE, storedFields: EDIT_MESSAGE.storedFields },
  { write: CREATE_COMMENT, storedFields: EDIT_COMMENT.storedFields },
].flatMap(({ write, storedFields }) => [
  ...(['member', 'lead', 'admin'] as const).map(name =>
    allowWrite(write, `by ${name} as its author`, {
      actor: ACTORS[name],
      fields: { authorId: ACTORS[name].userId },
    }),
  ),
  ...(['colleague', 'foreignAdmin'] as const).map(name =>
    denyWrite(write, `by ${name} as its author`, {
      actor: ACTORS[name],
      fields: { authorId: ACTORS[name].userId },
    }),
  ),
  denyWrite(write, 'with a forged author', { fields: { authorId: LEAD_ID } }),
  denyWrite(write, "that names the author's project instead of the item's", {
    actor: ACTORS.colleague,
    fields: {
      authorId: 'colleague',
      projectId: 'project-2',
      mentions: 'mentions' in write.fields ? [] : undefined,
    },
  }),
  denyWrite(write, 'that overwrites the stored copy', {
    documents: { [write.path]: storedFields },
  }),
  denyWrite(write, "that takes over another author's id", {
    actor: ACTORS.member,
    documents: { [write.path]: storedFields },
    fields: { authorId: MEMBER_ID },
  }),
]);

function mentionMembers(count: number) {
  const memberIds = range(count).map(index => `member-${index}`);
  return {
    fields: { mentions: memberIds },
    documents: { 'projects/project-1': createProjectFields({ memberIds }) },
  };
}

const MENTION_CASES = [CREATE_MESSAGE, EDIT_MESSAGE].flatMap(write => [
  allowWrite(write, 'with no mentions', { fields: { mentions: [] } }),
  allowWrite(write, 'with the most mentions', mentionMembers(LIMITS.mentionsPerMessage)),
  denyWrite(write, 'with too many mentions', mentionMembers(LIMITS.mentionsPerMessage + 1)),
  denyWrite(write, 'that mentions a user outside the project', {
    fields: { mentions: [LEAD_ID, 'colleague'] },
  }),
]);

const DELETED_MESSAGE = {
  [EDIT_MESSAGE.path]: { ...EDIT_MESSAGE.storedFields, body: '', mentions: [], deleted: true },
};

const MESSAGE_CASES = [
  allowWrite(CREATE_MESSAGE, 'that replies to another', { fields: { replyToId: 'message-0' } }),
  denyWrite(CREATE_MESSAGE, 'with a path as replyToId', { fields: { replyToId: 'a/b/c' } }),
  denyWrite(CREATE_MESSAGE, 'with an oversized replyToId', {
    fields: { replyToId: 'a'.repeat(201) },
  }),
  denyWrite(CREATE_MESSAGE, 'whose clientId is not its id', { fields: { clientId: 'message-2' } }),
  denyWrite(CREATE_MESSAGE, 'with a malformed id', {
    path: 'workItems/item-1/chatMessages/a b',
    fields: { clientId: 'a b' },
  }),
  denyWrite(CREATE_MESSAGE, "stored under another project's item", {
    path: 'workItems/item-2/chatMessages/message-1',
  }),
  denyWrite(CREATE_MESSAGE, 'that is already deleted', { fields: { deleted: true } }),
  allowWrite(EDIT_MESSAGE, 'that keeps the mention of a removed member', {
    fields: { mentions: [LEAD_ID, MEMBER_ID] },
    documents: { 'projects/project-1': createProjectFields({ memberIds: [OWNER_ID, MEMBER_ID] }) },
  }),
  denyWrite(EDIT_MESSAGE, 'after the deletion', { documents: DELETED_MESSAGE }),
  denyWrite(EDIT_MESSAGE, 'that reverts the deletion', {
    documents: DELETED_MESSAGE,
    fields: { deleted: false },
  }),
  allowWrite(DELETE_MESSAGE, 'that is replayed', { documents: DELETED_MESSAGE }),
  denyWrite(DELETE_MESSAGE, 'by an admin', { actor: ACTORS.admin }),
];

const DELETE_COMMENT = { ...EDIT_COMMENT, name: 'comment deletion' };
const REPLAYED_DELETION = { sendRequest: deleteDoc, documents: { [DELETE_COMMENT.path]: null } };

const COMMENT_CASES = [
  ...COMMENT_KINDS.map(kind => allowWrite(CREATE_COMMENT, `of kind ${kind}`, { fields: { kind } })),
  denyWrite(CREATE_COMMENT, 'of an unknown kind', { fields: { kind: 'system' } }),
  denyWrite(CREATE_COMMENT, 'with a malformed id', { path: 'comments/a b' }),
  denyWrite(CREATE_COMMENT, "with a message's path as itemId", {
    fields: { itemId: 'item-1/chatMessages/message-1' },
    documents: { [EDIT_MESSAGE.path]: EDIT_MESSAGE.storedFields },
  }),
  denyWrite(DELETE_COMMENT, 'in an archived project', {
    sendRequest: deleteDoc,
    documents: ARCHIVED_PROJECT,
  }),
  allowWrite(DELETE_COMMENT, 'that is replayed', REPLAYED_DELETION),
  denyWrite(DELETE_COMMENT, 'that a deactivated user replays', {
    ...REPLAYED_DELETION,
    actor: ACTORS.deactivated,
  }),
];

/** Chat messages and comments. */
export const POST_CASES = [
  ...PARENT_CASES,
  ...CREATION_CASES,
  ...MENTION_CASES,
  ...MESSAGE_CASES,
  ...COMMENT_CASES,
];
