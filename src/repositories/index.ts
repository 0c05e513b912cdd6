import { createAuthRepository } from './authRepository';
import { createChatRepository } from './chatRepository';
import { createCommentRepository } from './commentRepository';
import { createConnectionRepository } from './connectionRepository';
import { createDirectoryRepository } from './directoryRepository';
import type { FirebaseClient } from './firebaseClient';
import { createHistoryRepository } from './historyRepository';
import { createItemRepository } from './itemRepository';
import { createNotificationRepository } from './notificationRepository';
import { createOperationRepository } from './operationRepository';
import { createReadMarkRepository } from './readMarkRepository';
import { createRequestMonitor } from './requestMonitor';
import { createSettingsRepository } from './settingsRepository';

export type Repositories = ReturnType<typeof createRepositories>;

export function createRepositories(client: FirebaseClient) {
  const context = { ...client, ...createRequestMonitor() };
  return {
    auth: createAuthRepository(context),
    chat: createChatRepository(context),
    comments: createCommentRepository(context),
    connection: createConnectionRepository(context),
    directory: createDirectoryRepository(context),
    history: createHistoryRepository(context),
    items: createItemRepository(context),
    notifications: createNotificationRepository(context),
    operations: createOperationRepository(context),
    readMarks: createReadMarkRepository(context),
    settings: createSettingsRepository(context),
  };
}
