import { deleteField, doc, setDoc } from 'firebase/firestore';
import type { CoalescedWrite } from '../../domain/coalescedWrites';
import { settingsSchema } from '../../domain/models';
import type { RepositoryContext } from './RepositoryContext';
import { watchDocument } from './snapshots';

type SettingWrite = Extract<CoalescedWrite, { kind: 'setting' }>;

export function createSettingsRepository({ firestore, trackRequest }: RepositoryContext) {
  const getReference = (userId: string) => doc(firestore, 'users', userId, 'private', 'settings');
  const mergeSettings = (userId: string, fields: object) =>
    trackRequest(setDoc(getReference(userId), fields, { merge: true }));

  return {
    watchSettings: (userId: string) =>
      watchDocument(getReference(userId), settingsSchema, { includeLocalWrites: true }),

    /** Toggles store both values. The id sets store only their members, so they can shrink. */
    saveSetting: (userId: string, { group, name, value }: SettingWrite) =>
      mergeSettings(userId, {
        [group]: { [name]: value || group === 'toggles' ? value : deleteField() },
      }),

    savePushToken: (userId: string, pushToken: string | null) =>
      mergeSettings(userId, { pushToken }),
  };
}
