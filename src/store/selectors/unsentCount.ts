import type { RootState } from '../rootReducer';
import { selectRefusedEntries, selectWaitingEntries } from './outbox';

export const selectUnsentCount = (state: RootState) =>
  selectWaitingEntries(state).length + selectRefusedEntries(state).length;
