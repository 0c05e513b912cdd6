import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LaunchSnapshot } from '../storedState';

/** A snapshot is drawn without validation or defaults. Increment this when its shape changes. */
export const LAUNCH_SNAPSHOT_FORMAT = 1;

/** Holds the snapshot from the first frame until the whole cache has been read. */
export const launchSnapshotSlice = createSlice({
  name: 'launchSnapshot',
  initialState: null as LaunchSnapshot | null,
  reducers: {
    launchSnapshotRestored: (_state, { payload }: PayloadAction<LaunchSnapshot>) => payload,
    cacheRestored: () => null,
  },
});

export const { launchSnapshotRestored, cacheRestored } = launchSnapshotSlice.actions;
