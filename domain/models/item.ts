import { z } from 'zod';
import { ITEM_TYPES, PRIORITIES, STATE_CATEGORIES } from './enums';

/** Maintained by the chat trigger. */
const chatSummarySchema = z.object({
  /** The latest `updatedAt` of any message. */
  changedAt: z.number(),
  lastMessageId: z.string(),
  lastAuthorId: z.string(),
  /** Empty when the newest message was deleted. */
  lastPreview: z.string(),
  lastSentAt: z.number(),
});
export type ChatSummary = z.infer<typeof chatSummarySchema>;

/** `workItems/{id}` */
export const workItemSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  projectId: z.string(),
  number: z.number(),
  key: z.string(),
  title: z.string(),
  description: z.string(),
  type: z.enum(ITEM_TYPES),
  stateId: z.string(),
  /** Copied from the project's state, for queries. */
  stateCategory: z.enum(STATE_CATEGORIES),
  /** `stateCategory !== 'done'`, stored so that queries need only an equality filter. */
  isOpen: z.boolean(),
  /** Copied from the project by a sweep, for queries. */
  isArchived: z.boolean(),
  priority: z.enum(PRIORITIES),
  assigneeId: z.string(),
  /** Copied from the assignee by a sweep, for queries. False for a deleted account. */
  isAssigneeActive: z.boolean(),
  /** Who made the latest assignment, route or reject. */
  assignedBy: z.string(),
  assignedAt: z.number(),
  /** Set while the item is in the rejected state. */
  rejection: z.object({ byUserId: z.string(), reason: z.string() }).nullable(),
  dueDate: z.string().nullable(),
  estimateHours: z.number().nullable(),
  loggedHours: z.number(),
  /** Both parties of every assignment and share, message authors and mentioned users. */
  followerIds: z.array(z.string()),
  chat: chatSummarySchema.nullable(),
  createdBy: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  closedAt: z.number().nullable(),
  /** Starts at 1. Chat, comments, time entries, shares and pins leave it unchanged. */
  version: z.number(),
});
export type WorkItem = z.infer<typeof workItemSchema>;

/** The fields of every document that belongs to an item. */
export const itemChildSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  projectId: z.string(),
});

/** The id of a document that one user has per item: a pin or a read mark. */
export function getUserItemId(userId: string, itemId: string): string {
  return `${userId}_${itemId}`;
}

/** Identifies an item in queries and writes, which the rules guard by project. */
export interface ItemAddress {
  itemId: string;
  projectId: string;
}
