import { createAction } from '@reduxjs/toolkit';
import { call, put, select, take, takeEvery } from 'typed-redux-saga';
import { isLogged } from '../../../domain/alerts/alertLog';
import { notificationSchema } from '../../../domain/models';
import type { PushService } from '../../services/PushService';
import type { RootState } from '../../store/rootReducer';
import { selectUserId } from '../../store/selectors/session';
import { coalescedWritesQueued } from '../../store/slices/coalescedWrites';
import { notificationPushed } from '../../store/slices/notifications';
import { trayPermissionRead } from '../../store/slices/trayPermission';
import { waitUntil } from '../effects';
import { forkListener } from '../forkListener';

const pushReceived = createAction<{ document: unknown }>('alerts/pushReceived');

/** A late copy of a handled notification is dropped, because its `read` may be out of date. */
function* storePushedNotification({ payload }: ReturnType<typeof pushReceived>) {
  const notification = notificationSchema.safeParse(payload.document).data;
  const userId = yield* select(selectUserId);
  const log = yield* select((state: RootState) => state.alerts.logs.notifications);
  if (notification?.userId === userId && log && !isLogged(log, notification)) {
    yield* put(notificationPushed(notification));
  }
}

function* registerDevice(push: PushService) {
  const [result] = yield* call(() => Promise.allSettled([push.register()]));
  const storedToken = yield* select(
    (state: RootState) =>
      (state.coalescedWrites.pushToken ?? { value: state.settings.pushToken }).value,
  );
  if (result.status === 'fulfilled' && result.value !== storedToken) {
    yield* put(coalescedWritesQueued([{ kind: 'pushToken', value: result.value }]));
  }
}

/** Registers again on every return to the app, which covers a failure and a changed permission. */
export function* connectPushService(push: PushService) {
  yield* takeEvery(pushReceived.match, storePushedNotification);
  yield* forkListener<unknown>(
    handler => push.onReceive(handler),
    document => pushReceived({ document }),
  );

  // `register` may prompt, so it waits until the user has been asked in context.
  yield* waitUntil(
    ({ trayPermission: { current } }) => current === 'granted' || current === 'denied',
  );
  while (true) {
    yield* registerDevice(push);
    yield* take(trayPermissionRead.match);
  }
}
