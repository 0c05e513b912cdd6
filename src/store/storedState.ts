import { z } from 'zod';
import { coalescedWriteSchema } from '../../domain/coalescedWrites';
import * as models from '../../domain/models';
import { createPageSchema } from '../../domain/page';
import { threadSchema } from '../../domain/thread';
import { alertLogsSchema } from './slices/alerts';
import { cachedDashboardSchema } from './slices/dashboards';
import { draftSchema } from './slices/drafts';
import { inboxPrefsSchema } from './slices/inboxPrefs';
import { inboxPreviewSchema } from './slices/inboxPreview';
import { itemDetailsSchema } from './slices/itemDetails';
import { outboxEntrySchema } from './outboxEntry';
import { ownMarkSchema } from './slices/readMarks';

/** The device storage format. A change that old data would fail needs a storage migration. */

const idListSchema = z.array(z.string());

export const storedValueSchemas = {
  alertLogs: alertLogsSchema,
  assignedIds: idListSchema.nullable(),
  conversationIds: idListSchema.nullable(),
  inboxPrefs: inboxPrefsSchema,
  inboxPreview: inboxPreviewSchema.nullable(),
  lastSyncedAt: z.number().nullable(),
  organization: models.organizationSchema.nullable(),
  ownTimeEntries: z.array(models.timeEntrySchema),
  pins: z.record(z.string(), z.number()),
  profile: models.userSchema.nullable(),
  projectCursor: z.number(),
  readMarkCursor: z.number().nullable(),
  recentItemIds: idListSchema,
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
