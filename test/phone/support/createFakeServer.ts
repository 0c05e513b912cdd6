import { AppError } from '../../../domain/errors';
import {
  createItem,
  createMessage,
  createOrganization,
  createProject,
  createUser,
} from '../../support/factories';
import { createFakeChatServer } from '../../support/fakeChatServer';

/** The signed-in user, who leads the only project and holds OPS-1 and OPS-2. */
export const USER = createUser({ role: 'lead' });
export const PASSWORD = 'correct-password';
export const ITEMS = [createItem(), createItem({ number: 2, title: 'Order spare seals' })];

const COLLEAGUE = createUser({ id: 'user-2', displayName: 'Lena Fischer' });
const PROJECT = createProject({ leadIds: [USER.id], hasItems: true });
const DASHBOARD = {
  openCount: 2,
  overdueCount: 0,
  inactiveCount: 0,
  itemsByState: [{ stateId: 'open', name: 'Open', category: 'open', count: 2 }],
  hoursByDay: [{ day: '2027-01-11', hours: 0 }],
  weeks: [{ firstDay: '2027-01-11', createdCount: 2, closedCount: 0 }],
};

const createPage = (records = []) => ({ records, hasMore: false });

/** In-memory repositories. While the server is unreachable, listeners report nothing. */
export function createFakeServer() {
  const chatServer = createFakeChatServer();
  const listeners = new Set<() => void>();
  let isReachable = true;
  let notifications = [];
  let messages = [];

  const createWatch = getValue => id => onValue => {
    const reportValue = () => isReachable && onValue(getValue(id));
    const timer = setTimeout(reportValue, 0);
    listeners.add(reportValue);
    return () => {
      clearTimeout(timer);
      listeners.delete(reportValue);
    };
  };
  const watchEmptyList = createWatch(() => []);
  const watchEmptyPage = createWatch(() => createPage());

  function setNotifications(nextNotifications) {
    notifications = nextNotifications;
    listeners.forEach(reportValue => reportValue());
  }

  const operationResults = {
    getDashboard: DASHBOARD,
    issueToken: { customToken: 'custom-token' },
    listItems: { items: ITEMS, totalCount: ITEMS.length, nextCursor: null },
    logTime: {},
    updateItem: { version: 2 },
  };

  const repositories = {
    auth: {
      async signInWithPassword(email, password) {
        if (email !== USER.email || password !== PASSWORD) {
          throw new AppError('wrongCredentials');
        }
      },
      signInWithToken: async () => USER.id,
      signOut: async () => {},
      watchUserId: createWatch(() => USER.id),
    },
    chat: {
      ...chatServer.chat,
      async createMessage(fields) {
        messages = [...messages, createMessage({ ...fields, sentAt: Date.now() })];
        chatServer.setMessages(messages);
      },
    },
    comments: { watchComments: watchEmptyPage },
    connection: {
      watchLiveness: createWatch(() => true),
      watchStalls: () => () => {},
      probeServer: async () => isReachable,
      restartStreams: async () => {},
    },
    directory: {
      watchUser: createWatch(() => USER),
      watchOrganization: createWatch(() => createOrganization()),
      watchProjects: createWatch(() => [PROJECT]),
      watchNonAdminUsers: createWatch(() => [USER, COLLEAGUE]),
      watchMembers: createWatch(() => [USER, COLLEAGUE]),
      fetchUser: async () => COLLEAGUE,
    },
    history: {
      watchRouteEvents: watchEmptyPage,
      watchItemChanges: watchEmptyPage,
      watchTimeEntries: watchEmptyPage,
      watchOwnTimeEntries: watchEmptyList,
    },
    items: {
      watchItem: createWatch(itemId => ITEMS.find(item => item.id === itemId)),
      watchAssignedItems: createWatch(() => ITEMS),
      watchConversations: watchEmptyPage,
      watchPins: watchEmptyList,
      watchShares: watchEmptyPage,
    },
    notifications: {
      watchRecent: createWatch(() => createPage(notifications)),
      watchUnread: createWatch(() => notifications.filter(({ read }) => !read)),
      setRead: async (id, read) =>
        setNotifications(
          notifications.map(stored => (stored.id === id ? { ...stored, read } : stored)),
        ),
    },
    operations: { callOperation: jest.fn(async name => operationResults[name]) },
    readMarks: {
      ...chatServer.readMarks,
      watchOwnMarks: watchEmptyList,
      advanceMark: async () => {},
    },
    settings: { watchSettings: createWatch(() => null) },
  };

  return {
    repositories,
    getMessages: () => messages,
    /** The inputs with which the operation `name` was called. */
    getOperationInputs: name =>
      repositories.operations.callOperation.mock.calls.flatMap(([calledName, input]) =>
        calledName === name ? [input] : [],
      ),
    addNotification: notification => setNotifications([notification, ...notifications]),
    disconnect() {
      isReachable = false;
    },
  };
}
