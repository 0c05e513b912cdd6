import { call, put, select } from 'typed-redux-saga';
import type { RootState } from '../../store/rootReducer';
import { selectUserId } from '../../store/selectors/session';
import { parseThemeChoice, themeChosen } from '../../store/slices/device';
import { sessionEnded, signedIn } from '../../store/slices/session';
import { getServices, waitForChange } from '../effects';
import { SIGNED_IN_USER_KEY, THEME_CHOICE_KEY } from './deviceKeys';
import { migrateStorage } from './migrateStorage';
import { READ_FAILURE_TOAST, WRITE_FAILURE_TOAST } from './storageToasts';

const selectDeviceValues = ({ device, session }: RootState) => ({
  [SIGNED_IN_USER_KEY]: session.status === 'ending' ? '' : (session.userId ?? ''),
  [THEME_CHOICE_KEY]: device.themeChoice,
});

/** Resumes the last session from storage, because Auth can take a minute to answer offline. */
export function* restoreDeviceState() {
  const { storage } = yield* getServices();
  try {
    yield* call(() => migrateStorage(storage));
    const stored = yield* call(() => storage.getMany([SIGNED_IN_USER_KEY, THEME_CHOICE_KEY]));
    const userId = stored[SIGNED_IN_USER_KEY];
    yield* put(themeChosen(parseThemeChoice(stored[THEME_CHOICE_KEY])));
    if (!userId) {
      yield* put(sessionEnded(null));
    } else if (userId !== (yield* select(selectUserId))) {
      // A repeated `signedIn` would clear the profile that the first frame shows.
      yield* put(signedIn(userId));
    }
  } catch {
    yield* put(sessionEnded(null));
    yield* put(READ_FAILURE_TOAST);
  }
}

export function* saveDeviceChanges() {
  const { storage } = yield* getServices();
  let values = yield* select(selectDeviceValues);
  while (true) {
    values = yield* waitForChange(selectDeviceValues, values);
    try {
      yield* call([storage, storage.setMany], values);
    } catch {
      yield* put(WRITE_FAILURE_TOAST);
    }
  }
}
