import { noop } from 'es-toolkit';
import type { DeviceServices } from '../services/AppServices';
import { createStore, type AppStore } from '../store/createStore';
import { stateRestored } from '../store/events';
import { networkChanged, parseThemeChoice, themeChosen } from '../store/slices/device';
import { LAUNCH_SNAPSHOT_FORMAT, launchSnapshotRestored } from '../store/slices/launchSnapshot';
import { signedIn } from '../store/slices/session';
import type { LaunchSnapshot } from '../store/storedState';
import { LAUNCH_SNAPSHOT_KEY, SIGNED_IN_USER_KEY, THEME_CHOICE_KEY } from './storage/deviceKeys';

/** Checks only the format and the owner, because loading the schemas would delay the first frame. */
function restoreSnapshot({ dispatch }: AppStore, stored: Record<string, string | null>): void {
  dispatch(themeChosen(parseThemeChoice(stored[THEME_CHOICE_KEY])));
  const userId = stored[SIGNED_IN_USER_KEY];
  const snapshot: LaunchSnapshot | null = JSON.parse(stored[LAUNCH_SNAPSHOT_KEY] ?? 'null');
  if (snapshot?.format === LAUNCH_SNAPSHOT_FORMAT && snapshot.tables.profile.id === userId) {
    dispatch(signedIn(userId));
    dispatch(stateRestored(snapshot.tables));
    dispatch(launchSnapshotRestored(snapshot));
  }
}

/** Creates the store, and fills it with what the first frame shows in one read of storage. */
export function startLaunch({ device, storage }: Pick<DeviceServices, 'device' | 'storage'>) {
  const storedValues = storage.getMany([LAUNCH_SNAPSHOT_KEY, SIGNED_IN_USER_KEY, THEME_CHOICE_KEY]);
  const store = createStore();
  const unsubscribe = device.onConnectivityChange(hasNetwork =>
    store.dispatch(networkChanged(hasNetwork)),
  );
  const snapshotRestoration = storedValues
    .then(stored => restoreSnapshot(store, stored))
    // `startSync` reads the same keys again, validates them and reports any failure.
    .catch(noop)
    .finally(unsubscribe);
  return { store, snapshotRestoration };
}
