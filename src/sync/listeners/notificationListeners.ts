import {
  recentNotificationsReceived,
  unreadNotificationsReceived,
} from '../../store/slices/notifications';
import { forkForEach, getRepositories } from '../effects';
import { forkListener } from '../forkListener';

export function* listenToNotifications(userId: string) {
  const { notifications } = yield* getRepositories();
  yield* forkListener(notifications.watchUnread(userId), unreadNotificationsReceived);
  yield* forkForEach(
    state => [state.notifications.pageSize],
    pageSize =>
      forkListener(notifications.watchRecent(userId, pageSize), recentNotificationsReceived),
  );
}
