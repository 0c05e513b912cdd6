import { omit } from 'es-toolkit';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';
import * as models from '../../../domain/models';
import { decodeTimestamps, encodeTimestamps } from '../../../domain/timestamps';
import { firestore } from './firebase';

/**
 * A collection that reads and writes models: `id` is the document id, and timestamps are epoch
 * milliseconds. Firestore skips the converter in `update()` and in query filters, so pass those
 * `encodeTimestamps(fields)` or a `Date`.
 */
export function createCollection<Model extends object>(
  path: string,
  schema: z.ZodType<Model>,
): CollectionReference<Model> {
  return firestore.collection(path).withConverter<Model>({
    toFirestore: (model: object) => omit(encodeTimestamps({ ...model }), ['id']),
    fromFirestore: snapshot =>
      schema.parse({ ...decodeTimestamps(snapshot.data()), id: snapshot.id }),
  });
}

export const collections = {
  organizations: createCollection('organizations', models.organizationSchema),
  users: createCollection('users', models.userSchema),
  invitations: createCollection('invitations', models.invitationSchema),
  projects: createCollection('projects', models.projectSchema),
  workItems: createCollection('workItems', models.workItemSchema),
  pins: createCollection('pins', models.pinSchema),
  timeEntries: createCollection('timeEntries', models.timeEntrySchema),
  comments: createCollection('comments', models.commentSchema),
  routeEvents: createCollection('routeEvents', models.routeEventSchema),
  itemChanges: createCollection('itemChanges', models.itemChangeSchema),
  shares: createCollection('shares', models.shareSchema),
  notifications: createCollection('notifications', models.notificationSchema),
  readMarks: createCollection('readMarks', models.readMarkSchema),
};

export function getMessageCollection(itemId: string): CollectionReference<models.ChatMessage> {
  return createCollection(`workItems/${itemId}/chatMessages`, models.chatMessageSchema);
}

export function getSettingsReference(userId: string): DocumentReference<models.Settings> {
  return createCollection(`users/${userId}/private`, models.settingsSchema).doc('settings');
}
