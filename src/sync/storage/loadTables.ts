import { chunk, isPlainObject } from 'es-toolkit';
import type { KeyValueStorage } from '../../repositories/keyValueStorage';
import { storedRecordSchemas, storedValueSchemas, type StoredState } from '../../store/storedState';
import { getQuarantineKey, getTableKey, isRecordTable } from './storageKeys';
import { TABLES, type TableName } from './tables';

/** Taps and frames are handled between two reads, so a large cache does not freeze the screen. */
const KEYS_PER_READ = 16;

interface StoredEntry {
  name: TableName;
  key: string;
  text: string;
  /** The valid part of `text`. Undefined when there is none. */
  value: unknown;
  isCorrupt: boolean;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function validateValue(name: TableName, json: unknown): Pick<StoredEntry, 'value' | 'isCorrupt'> {
  if (!isRecordTable(name)) {
    const { data, success } = storedValueSchemas[name].safeParse(json);
    return { value: data, isCorrupt: !success };
  }
  if (!isPlainObject(json)) {
    return { value: undefined, isCorrupt: true };
  }
  const validRecords = Object.entries(json).flatMap(([id, record]) => {
    const { data, success } = storedRecordSchemas[name].safeParse(record);
    return success ? [[id, data]] : [];
  });
  return {
    value: Object.fromEntries(validRecords),
    isCorrupt: validRecords.length < Object.keys(json).length,
  };
}

export async function listTableKeys(storage: KeyValueStorage, userId: string, names: TableName[]) {
  const allKeys = await storage.getAllKeys();
  return names.flatMap(name => {
    const prefix = getTableKey(userId, name);
    return allKeys.filter(key => key.startsWith(prefix)).map(key => ({ name, key }));
  });
}

/** Reads and validates the tables in `names`. Invalid records are left out of `state`. */
export async function loadTables(storage: KeyValueStorage, userId: string, names: TableName[]) {
  const tableKeys = await listTableKeys(storage, userId, names);
  const entries: StoredEntry[] = [];
  for (const batch of chunk(tableKeys, KEYS_PER_READ)) {
    const texts = await storage.getMany(batch.map(({ key }) => key));
    for (const { name, key } of batch) {
      const text = texts[key] ?? '';
      entries.push({ name, key, text, ...validateValue(name, parseJson(text)) });
    }
  }

  const state: Partial<Record<TableName, unknown>> = {};
  for (const { name, value } of entries) {
    state[name] = isRecordTable(name) ? Object.assign(state[name] ?? {}, value) : value;
  }
  const corruptEntries = entries.filter(entry => entry.isCorrupt);
  if (corruptEntries.some(entry => entry.name === 'readMarks')) {
    // Without a cursor, the listener reads every mark again.
    delete state.readMarkCursor;
  }
  return { state: state as Partial<StoredState>, corruptEntries };
}

/** Replaces each corrupt value with its valid part, after copying the user's work aside. */
export async function repairEntries(storage: KeyValueStorage, corruptEntries: StoredEntry[]) {
  for (const { name, key, text, value } of corruptEntries) {
    if (TABLES[name].kind === 'work') {
      await storage.setMany({ [getQuarantineKey(key)]: text });
    }
    await (value === undefined
      ? storage.removeMany([key])
      : storage.setMany({ [key]: JSON.stringify(value) }));
  }
}
