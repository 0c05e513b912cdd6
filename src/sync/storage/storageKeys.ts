import { storedRecordSchemas, type StoredRecords } from '../../store/storedState';
import { LAUNCH_SNAPSHOT_KEY } from './deviceKeys';
import { TABLES, type TableName } from './tables';

export function isRecordTable(name: TableName): name is keyof StoredRecords {
  return name in storedRecordSchemas;
}

/** The key of a single-value table, and the prefix of every key of a record table. */
export function getTableKey(userId: string, name: TableName): string {
  return name === 'launchSnapshot' ? LAUNCH_SNAPSHOT_KEY : `users/${userId}/${name}/`;
}

/** Holds a copy of unreadable work, so that it can be recovered. */
export function getQuarantineKey(key: string): string {
  return `corrupt/${key}`;
}

/** Part of the storage format: changing the hash or a `shardCount` needs a migration. */
function getShardIndex(id: string, shardCount: number): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  }
  return hash % shardCount;
}

export function getRecordKey(userId: string, name: TableName, id: string): string {
  const { shardCount } = TABLES[name];
  return getTableKey(userId, name) + (shardCount ? getShardIndex(id, shardCount) : id);
}
