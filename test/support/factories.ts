import {
  DEFAULT_SETTINGS,
  getUserItemId,
  type ChatMessage,
  type ChatSummary,
  type Invitation,
  type ItemChange,
  type ItemComment,
  type ItemNotification,
  type Organization,
  type Pin,
  type Project,
  type ReadMark,
  type RouteEvent,
  type Settings,
  type Share,
  type TimeEntry,
  type User,
  type WorkItem,
} from '../../domain/models';

/**
 * Valid models whose defaults refer to each other: `user-1` is a member of `project-1` in `org-1`
 * and holds `item-1`; `user-2` is the lead who assigned it. Each state's id is its category.
 */

/** Wednesday 13 January 2027, 12:00 UTC. */
export const NOW = Date.UTC(2027, 0, 13, 12);
export const TODAY = '2027-01-13';

const ITEM_SCOPE = { itemId: 'item-1', projectId: 'project-1' };

export function createOrganization(overrides: Partial<Organization> = {}): Organization {
  return { id: 'org-1', name: 'Acme Ops', weekStart: 'mon', createdAt: NOW, ...overrides };
}

export function createUser(overrides: Partial<User> = {}): User {
  const { id = 'user-1' } = overrides;
  return {
    id,
    orgId: 'org-1',
    email: `${id.toLowerCase()}@example.test`,
    displayName: 'Maya Chen',
    role: 'member',
    active: true,
    projectIds: ['project-1'],
    validAfter: 0,
    ...overrides,
  };
}

export function createInvitation(overrides: Partial<Invitation> = {}): Invitation {
  return {
    id: 'invitation-1',
    orgId: 'org-1',
    orgName: 'Acme Ops',
    email: 'invitee@example.test',
    role: 'member',
    projectIds: [],
    invitedBy: 'user-2',
    invitedByName: 'Lena Fischer',
    sentAt: NOW,
    expiresAt: Date.UTC(2027, 0, 27, 12),
    ...overrides,
  };
}

export function createProject(overrides: Partial<Project> = {}): Project {
  const { id = 'project-1' } = overrides;
  return {
    id,
    projectId: id,
    orgId: 'org-1',
    key: 'OPS',
    name: 'Plant Operations',
    memberIds: ['user-1', 'user-2'],
    leadIds: ['user-2'],
    states: [
      { id: 'open', name: 'Open', category: 'open', order: 0 },
      { id: 'inProgress', name: 'In Progress', category: 'inProgress', order: 1 },
      { id: 'rejected', name: 'Rejected', category: 'rejected', order: 2 },
      { id: 'done', name: 'Done', category: 'done', order: 3 },
    ],
    archived: false,
    hasItems: false,
    updatedAt: 0,
    ...overrides,
  };
}

/** `id` and `key` follow `number`; `stateId`, `isOpen` and `closedAt` follow `stateCategory`. */
export function createItem(overrides: Partial<WorkItem> = {}): WorkItem {
  const { number = 1, stateCategory = 'open', assigneeId = 'user-1' } = overrides;
  const isOpen = stateCategory !== 'done';
  return {
    id: `item-${number}`,
    orgId: 'org-1',
    projectId: 'project-1',
    number,
    key: `OPS-${number}`,
    title: 'Replace the pressure sensor',
    description: '',
    type: 'task',
    stateId: stateCategory,
    stateCategory,
    isOpen,
    isArchived: false,
    priority: 'medium',
    assigneeId,
    isAssigneeActive: true,
    assignedBy: 'user-2',
    assignedAt: NOW,
    rejection: null,
    dueDate: null,
    estimateHours: null,
    loggedHours: 0,
    followerIds: [assigneeId],
    chat: null,
    createdBy: 'user-2',
    createdAt: NOW,
    updatedAt: NOW,
    closedAt: isOpen ? null : NOW,
    version: 1,
    ...overrides,
  };
}

export function createChatSummary(overrides: Partial<ChatSummary> = {}): ChatSummary {
  const { lastSentAt = NOW } = overrides;
  return {
    changedAt: lastSentAt,
    lastMessageId: 'message-1',
    lastAuthorId: 'user-2',
    lastPreview: 'Can the line restart by 14:00?',
    lastSentAt,
    ...overrides,
  };
}

export function createMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  const { id = 'message-1', sentAt = NOW, editedAt = null } = overrides;
  return {
    id,
    ...ITEM_SCOPE,
    clientId: id,
    authorId: 'user-2',
    body: 'Can the line restart by 14:00?',
    mentions: [],
    replyToId: null,
    deleted: false,
    sentAt,
    editedAt,
    updatedAt: editedAt ?? sentAt,
    ...overrides,
  };
}

export function createReadMark(overrides: Partial<ReadMark> = {}): ReadMark {
  const { userId = 'user-1', itemId = 'item-1' } = overrides;
  return {
    id: getUserItemId(userId, itemId),
    ...ITEM_SCOPE,
    userId,
    seenAssignedAt: 0,
    seenThroughAt: 0,
    typingAt: null,
    updatedAt: NOW,
    ...overrides,
  };
}

export function createPin(overrides: Partial<Pin> = {}): Pin {
  const { userId = 'user-1', itemId = 'item-1' } = overrides;
  return { id: getUserItemId(userId, itemId), ...ITEM_SCOPE, userId, pinnedAt: NOW, ...overrides };
}

export function createTimeEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  return {
    id: 'entry-1',
    ...ITEM_SCOPE,
    orgId: 'org-1',
    userId: 'user-1',
    date: TODAY,
    hours: 1,
    note: '',
    isArchived: false,
    createdAt: NOW,
    ...overrides,
  };
}

export function createComment(overrides: Partial<ItemComment> = {}): ItemComment {
  return {
    id: 'comment-1',
    ...ITEM_SCOPE,
    authorId: 'user-1',
    kind: 'comment',
    body: 'The spare is in bay 2.',
    createdAt: NOW,
    editedAt: null,
    ...overrides,
  };
}

export function createShare(overrides: Partial<Share> = {}): Share {
  return {
    id: 'share-1',
    ...ITEM_SCOPE,
    fromUserId: 'user-2',
    toUserIds: ['user-1'],
    message: '',
    at: NOW,
    ...overrides,
  };
}

export function createRouteEvent(overrides: Partial<RouteEvent> = {}): RouteEvent {
  return {
    id: 'event-1',
    ...ITEM_SCOPE,
    fromUserId: 'user-2',
    toUserId: 'user-1',
    kind: 'assign',
    reason: '',
    state: null,
    at: NOW,
    ...overrides,
  };
}

export function createItemChange(overrides: Partial<ItemChange> = {}): ItemChange {
  return {
    id: 'change-1',
    ...ITEM_SCOPE,
    actorId: 'user-1',
    fields: { priority: 'high' },
    at: NOW,
    ...overrides,
  };
}

export function createNotification(overrides: Partial<ItemNotification> = {}): ItemNotification {
  const { type = 'assigned' } = overrides;
  return {
    id: 'notification-1',
    ...ITEM_SCOPE,
    userId: 'user-1',
    type,
    cause: type === 'assigned' ? 'assign' : null,
    actorId: 'user-2',
    actorName: 'Lena Fischer',
    itemKey: 'OPS-1',
    itemTitle: 'Replace the pressure sensor',
    preview: '',
    read: false,
    at: NOW,
    ...overrides,
  };
}

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, ...overrides };
}
