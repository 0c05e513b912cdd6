import { serverTimestamp } from 'firebase/firestore';
import { getUserItemId } from '../../../domain/models';
import * as factories from '../../support/factories';
import { ITEM_ADDRESS, LEAD_ID, MEMBER_ID, OWNER_ID, PAST, toFields } from '../support/documents';

/** One valid `ClientWrite` of each kind that a client may make. */

export const RENAME_USER = {
  name: 'rename',
  path: `users/${OWNER_ID}`,
  storedFields: toFields(factories.createUser()),
  fields: { displayName: 'Maya Lindqvist', nameTerms: { _maya: true } },
};

export const CREATE_SETTINGS = {
  name: 'new settings',
  path: `users/${OWNER_ID}/private/settings`,
  storedFields: null,
  fields: {
    toggles: { mail: false, chat: true },
    mutedItems: { 'item-1': true },
    dismissedShares: { 'share-1': true },
    pushToken: 'token-1',
  },
};

export const UPDATE_SETTINGS = {
  ...CREATE_SETTINGS,
  name: 'settings update',
  storedFields: toFields(factories.createSettings()),
};

export const CREATE_MESSAGE = {
  name: 'new message',
  path: 'workItems/item-1/chatMessages/message-1',
  storedFields: null,
  fields: {
    ...toFields(factories.createMessage({ authorId: OWNER_ID, mentions: [LEAD_ID] })),
    sentAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  },
};

export const EDIT_MESSAGE = {
  name: 'message edit',
  path: CREATE_MESSAGE.path,
  storedFields: { ...CREATE_MESSAGE.fields, sentAt: new Date(PAST), updatedAt: new Date(PAST) },
  fields: {
    body: 'Can the line restart by 15:00?',
    mentions: [MEMBER_ID],
    editedAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  },
};

export const DELETE_MESSAGE = {
  ...EDIT_MESSAGE,
  name: 'message deletion',
  fields: { ...EDIT_MESSAGE.fields, body: '', mentions: [], deleted: true },
};

export const CREATE_COMMENT = {
  name: 'new comment',
  path: 'comments/comment-1',
  storedFields: null,
  fields: { ...toFields(factories.createComment()), createdAt: serverTimestamp() },
};

export const EDIT_COMMENT = {
  name: 'comment edit',
  path: CREATE_COMMENT.path,
  storedFields: toFields(factories.createComment({ createdAt: PAST })),
  fields: { body: 'The spare is in bay 3.', editedAt: serverTimestamp() },
};

export const CREATE_READ_MARK = {
  name: 'new read mark',
  path: `readMarks/${getUserItemId(OWNER_ID, ITEM_ADDRESS.itemId)}`,
  storedFields: null,
  fields: {
    ...ITEM_ADDRESS,
    userId: OWNER_ID,
    seenAssignedAt: new Date(PAST + 1),
    seenThroughAt: new Date(PAST + 1),
    typingAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  },
};

export const UPDATE_READ_MARK = {
  ...CREATE_READ_MARK,
  name: 'read mark update',
  storedFields: toFields(
    factories.createReadMark({
      seenAssignedAt: PAST,
      seenThroughAt: PAST,
      typingAt: PAST,
      updatedAt: PAST,
    }),
  ),
};

export const MARK_NOTIFICATION = {
  name: 'notification update',
  path: 'notifications/notification-1',
  storedFields: toFields({ ...factories.createNotification(), eventId: 'event-1' }),
  fields: { read: true },
};
