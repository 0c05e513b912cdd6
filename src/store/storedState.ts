import { z } from 'zod';
import { coalescedWriteSchema } from '../../domain/coalescedWrites';
import {
  alertLogSchema,
  createPageSchema,
  groupHeaderSchema,
  inboxPrefsSchema,
  threadSchema,
} from '../../domain/deviceSchemas';
import * as models from '../../domain/models';
import { dashboardSchema } from '../../domain/operations/queries';
import { outboxEntrySchema } from './outboxEntry';

/** The device storage format. A change that old data would fail needs a storage migration. */

const idListSchema = z.array(z.string());

export const alertLogsSchema = z.object({
  notifications: alertLogSchema.nullable(),
  chats: alertLogSchema.nullable(),
});

export const cachedDashboardSchema = dashboardSchema.extend({ loadedAt: z.number() });

export const draftSchema = z.object({
  text: z.string(),
  /** Chat drafts only: the users picked from the mention list, and the quoted message. */
  mentionIds: z.array(z.string()).optional(),
  replyToId: z.string().optional(),
});

export const itemDetailsSchema = z
  .object({
    comment: createPageSchema(models.commentSchema),
    status: createPageSchema(models.commentSchema),
    timeEntries: createPageSchema(models.timeEntrySchema),
    routeEvents: createPageSchema(models.routeEventSchema),
    itemChanges: createPageSchema(models.itemChangeSchema),
  })
  .partial();

export const ownMarkSchema = models.readMarkSchema.pick({
  projectId: true,
  seenAssignedAt: true,
  seenThroughAt: true,
});

const pinsSchema = z.record(z.string(), z.number());

/** The top of the inbox as it was last shown, with all else that the first frame needs. */
const launchSnapshotSchema = z.object({
  format: z.number(),
  rows: z.array(z.union([models.workItemSchema, groupHeaderSchema])),
  summary: z.string(),
  outboxCounts: z.object({ waiting: z.number(), retrying: z.number(), refused: z.number() }),
  tables: z.object({
    inboxPrefs: inboxPrefsSchema,
    lastSyncedAt: z.number().nullable(),
    organization: models.organizationSchema.nullable(),
    pins: pinsSchema,
    profile: models.userSchema,
    projects: z.record(z.string(), models.projectSchema),
  }),
});
export type LaunchSnapshot = z.infer<typeof launchSnapshotSchema>;

export const storedValueSchemas = {
  alertLogs: alertLogsSchema,
  assignedIds: idListSchema.nullable(),
  conversationIds: idListSchema.nullable(),
  inboxPrefs: inboxPrefsSchema,
  lastSyncedAt: z.number().nullable(),
  launchSnapshot: launchSnapshotSchema.nullable(),
  organization: models.organizationSchema.nullable(),
  ownTimeEntries: z.array(models.timeEntrySchema),
  pins: pinsSchema,
  profile: models.userSchema.nullable(),
  projectCursor: z.number(),
  readMarkCursor: z.number().nullable(),
  recentItemIds: idListSchema,
  removedUserIds: idListSchema,
  settings: models.settingsSchema,
  shares: createPageSchema(models.shareSchema),
  trayAlerts: z.record(z.string(), idListSchema),
};

/** Maps by id. Each schema describes one record, so a corrupt record costs no other. */
export const storedRecordSchemas = {
  coalescedWrites: coalescedWriteSchema,
  dashboards: cachedDashboardSchema,
  drafts: draftSchema,
  itemDetails: itemDetailsSchema,
  items: models.workItemSchema,
  outbox: outboxEntrySchema,
  projects: models.projectSchema,
  readMarks: ownMarkSchema,
  recentNotifications: models.notificationSchema,
  threads: threadSchema,
  unreadNotifications: models.notificationSchema,
  users: models.userSchema,
};

type ValueSchemas = typeof storedValueSchemas;
type RecordSchemas = typeof storedRecordSchemas;

export type StoredValues = { [Name in keyof ValueSchemas]: z.infer<ValueSchemas[Name]> };
export type StoredRecords = {
  [Name in keyof RecordSchemas]: Record<string, z.infer<RecordSchemas[Name]>>;
};
export type StoredState = StoredValues & StoredRecords;
