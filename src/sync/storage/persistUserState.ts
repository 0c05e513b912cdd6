import { omit } from 'es-toolkit';
import { call, delay, put, race, select } from 'typed-redux-saga';
import { stateRestored } from '../../store/events';
import type { RootState } from '../../store/rootReducer';
import { selectHasChangedInboxPrefs } from '../../store/selectors/launchSnapshot';
import type { StoredState } from '../../store/storedState';
import { getServices, waitUntil } from '../effects';
import type { StateSaver } from './createStateSaver';
import { listTableKeys, loadTables, repairEntries } from './loadTables';
import { READ_FAILURE_TOAST, WRITE_FAILURE_TOAST } from './storageToasts';
import { getTableNames, TABLES, type TableName } from './tables';

const CACHE_SAVE_DELAY_MS = 500;
const WORK_TABLE_NAMES = getTableNames('work');

const selectState = (state: RootState) => state;

function hasChanged(names: TableName[], previous: RootState, state: RootState): boolean {
  return names.some(name => TABLES[name].select(previous) !== TABLES[name].select(state));
}

/** Loads the tables in `names` into the store, and returns what storage held. */
export function* restoreTables(userId: string, names: TableName[]) {
  const { storage } = yield* getServices();
  let restored: Partial<StoredState> = {};
  try {
    const { state, corruptEntries } = yield* call(loadTables, storage, userId, names);
    restored = state;
    const hasChangedInboxPrefs = yield* select(selectHasChangedInboxPrefs);
    yield* put(stateRestored(hasChangedInboxPrefs ? omit(state, ['inboxPrefs']) : state));
    if (corruptEntries.length > 0) {
      yield* put(READ_FAILURE_TOAST);
      yield* call(repairEntries, storage, corruptEntries);
    }
  } catch {
    yield* put(READ_FAILURE_TOAST);
  }
  return restored;
}

export function* saveWork(saveTables: StateSaver) {
  return yield* call(saveTables, yield* select(selectState), WORK_TABLE_NAMES);
}

/** Saves the user's work at once, and the cache after a delay or when the app leaves the screen. */
export function* saveChanges(saveTables: StateSaver, names: TableName[]) {
  let wasSaved = true;
  while (true) {
    const savedState = yield* select(selectState);
    const isSaved = yield* call(saveTables, savedState, names);
    if (!isSaved) {
      // The work alone may still fit on a full disk.
      yield* saveWork(saveTables);
    }
    if (wasSaved && !isSaved) {
      yield* put(WRITE_FAILURE_TOAST);
    }
    wasSaved = isSaved;

    const selectIsUrgent = (state: RootState) =>
      !state.device.isForeground || hasChanged(WORK_TABLE_NAMES, savedState, state);
    yield* waitUntil(state => hasChanged(names, savedState, state));
    yield* race([call(waitUntil, selectIsUrgent), delay(CACHE_SAVE_DELAY_MS)]);
  }
}

export function* removeTables(userId: string, names: TableName[]) {
  const { storage } = yield* getServices();
  try {
    const tableKeys = yield* call(listTableKeys, storage, userId, names);
    yield* call(() => storage.removeMany(tableKeys.map(({ key }) => key)));
  } catch {
    yield* put(WRITE_FAILURE_TOAST);
  }
}
