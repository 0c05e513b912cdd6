import moment from 'moment';
import { delay, fork, put, race, take } from 'typed-redux-saga';
import { getLocalDay } from '../../domain/calendar';
import type { RootState } from '../store/rootReducer';
import { selectHasNetwork, selectIsForeground } from '../store/selectors/device';
import { syncRequested } from '../store/slices/connection';
import { dayChanged, foregroundChanged, networkChanged } from '../store/slices/device';
import { getServices, waitUntil } from './effects';
import { forkListener } from './forkListener';

function* requestSyncOnReturn(selectCondition: (state: RootState) => boolean) {
  while (true) {
    yield* waitUntil(state => !selectCondition(state));
    yield* waitUntil(selectCondition);
    yield* put(syncRequested());
  }
}

/** Timers stop while the app is suspended, so the day is also read on every return. */
function* trackToday() {
  while (true) {
    const msUntilTomorrow = moment().add(1, 'day').startOf('day').diff(moment());
    yield* race([delay(msUntilTomorrow), take(foregroundChanged.match)]);
    yield* put(dayChanged(getLocalDay(Date.now())));
  }
}

export function* monitorDevice() {
  const { device } = yield* getServices();
  yield* forkListener(device.onConnectivityChange, networkChanged);
  yield* forkListener(device.onForegroundChange, foregroundChanged);
  yield* fork(requestSyncOnReturn, selectHasNetwork);
  yield* fork(requestSyncOnReturn, selectIsForeground);
  yield* fork(trackToday);
}
