import { groupBy, Mutex, partition, pick, union } from 'es-toolkit';
import type { KeyValueStorage } from '../../repositories/keyValueStorage';
import type { RootState } from '../../store/rootReducer';
import type { StoredState } from '../../store/storedState';
import { getRecordKey, getTableKey, isRecordTable } from './storageKeys';
import { TABLES, type TableName } from './tables';

/** The new value of each changed key. Undefined removes the key. */
type KeyChanges = [key: string, value: unknown][];

function diffRecords(
  getKey: (id: string) => string,
  savedRecords: Record<string, unknown>,
  records: Record<string, unknown>,
): KeyChanges {
  const changedKeys = union(Object.keys(savedRecords), Object.keys(records))
    .filter(id => savedRecords[id] !== records[id])
    .map(getKey);
  const idsByKey = groupBy(Object.keys(records), getKey);
  return [...new Set(changedKeys)].map(key => [key, idsByKey[key] && pick(records, idsByKey[key])]);
}

function diffTable(
  userId: string,
  name: TableName,
  saved: Partial<StoredState>,
  state: RootState,
): KeyChanges {
  if (TABLES[name].select(state) === saved[name]) {
    return [];
  }
  if (!isRecordTable(name)) {
    return [[getTableKey(userId, name), TABLES[name].select(state)]];
  }
  const getKey = (id: string) => getRecordKey(userId, name, id);
  return diffRecords(getKey, saved[name] ?? {}, TABLES[name].select(state));
}

/**
 * Returns a function that writes the keys that changed since its last success, and resolves to
 * whether it succeeded. It keeps `saved` equal to what storage holds. Calls run one at a time.
 */
export function createStateSaver(
  storage: KeyValueStorage,
  userId: string,
  saved: Partial<StoredState>,
) {
  const mutex = new Mutex();

  return async function saveTables(state: RootState, names: TableName[]): Promise<boolean> {
    await mutex.acquire();
    try {
      const changes = names.flatMap(name => diffTable(userId, name, saved, state));
      const [removals, writes] = partition(changes, ([, value]) => value === undefined);
      // Writes go first: an outbox entry is removed only after its result is stored.
      if (writes.length > 0) {
        await storage.setMany(
          Object.fromEntries(writes.map(([key, value]) => [key, JSON.stringify(value)])),
        );
      }
      if (removals.length > 0) {
        await storage.removeMany(removals.map(([key]) => key));
      }
      names.forEach(name => Object.assign(saved, { [name]: TABLES[name].select(state) }));
      return true;
    } catch {
      return false;
    } finally {
      mutex.release();
    }
  };
}

export type StateSaver = ReturnType<typeof createStateSaver>;
