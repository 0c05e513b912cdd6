import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../domain/models';
import { sessionCleared, stateRestored } from '../events';

export type SessionEndReason = 'deactivated' | 'unauthenticated' | 'accountDeleted';

interface SessionState {
  /** `restoring` lasts until the device's stored data is read, `ending` until it is cleared. */
  status: 'restoring' | 'active' | 'ending' | 'signedOut';
  userId: string | null;
  profile: User | null;
  /** Why the last session ended. Null after the user signed out. */
  endReason: SessionEndReason | null;
  /** The server deletes the profile before it replies, so the profile listener can report first. */
  isDeletingAccount: boolean;
}

const initialState: SessionState = {
  status: 'restoring',
  userId: null,
  profile: null,
  endReason: null,
  isDeletingAccount: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: userId }: PayloadAction<string>) => ({ ...initialState, userId }),
    sessionRestored(state) {
      state.status = 'active';
    },
    profileReceived(state, { payload }: PayloadAction<User>) {
      state.profile = payload;
    },
    accountDeletionRequested(state) {
      state.isDeletingAccount = true;
    },
    accountDeletionRefused(state) {
      state.isDeletingAccount = false;
    },
    sessionEnded(state, { payload }: PayloadAction<SessionEndReason | null>) {
      state.status = state.userId === null ? 'signedOut' : 'ending';
      const isDeleted = payload === 'unauthenticated' && state.isDeletingAccount;
      state.endReason = isDeleted ? 'accountDeleted' : payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.profile = payload.profile ?? state.profile;
      })
      .addCase(sessionCleared, ({ endReason }) => ({
        ...initialState,
        status: 'signedOut',
        endReason,
      })),
});

export const {
  signedIn,
  sessionRestored,
  profileReceived,
  accountDeletionRequested,
  accountDeletionRefused,
  sessionEnded,
} = sessionSlice.actions;
