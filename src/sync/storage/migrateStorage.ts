import type { KeyValueStorage } from '../../repositories/keyValueStorage';
import { FORMAT_VERSION_KEY } from './deviceKeys';

/** Reads one format from `storage`, and returns the keys to write for the next format. */
export type Migration = (storage: KeyValueStorage) => Promise<Record<string, string>>;

/** `MIGRATIONS[n]` converts format `n` to `n + 1`. Format 0 is empty storage. */
const MIGRATIONS: Migration[] = [async () => ({})];

/** Each step is written together with its version number, so an interrupted run resumes safely. */
export async function migrateStorage(storage: KeyValueStorage, migrations = MIGRATIONS) {
  const stored = await storage.getMany([FORMAT_VERSION_KEY]);
  const storedVersion = Number(stored[FORMAT_VERSION_KEY] ?? 0);
  for (const [version, migrate] of migrations.entries()) {
    if (version >= storedVersion) {
      const changes = await migrate(storage);
      await storage.setMany({ ...changes, [FORMAT_VERSION_KEY]: String(version + 1) });
    }
  }
}
