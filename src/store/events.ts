import { createAction } from '@reduxjs/toolkit';
import type { StoredState } from './storedState';

/** Events that several slices handle. */

/** Part of the user's state was read from device storage. */
export const stateRestored = createAction<Partial<StoredState>>('storage/stateRestored');

/** The session's tasks have stopped, and every slice that holds user data resets. */
export const sessionCleared = createAction('session/cleared');

/** These item ids leave the cache, with their threads and details. */
export const itemsEvicted = createAction<string[]>('cache/itemsEvicted');

/** The user can no longer read these project ids. */
export const projectsRevoked = createAction<string[]>('cache/projectsRevoked');
