import type { RootState } from '../rootReducer';
import { selectIsOnline } from './device';

export const selectOrganizationName = (state: RootState) => state.directory.organization?.name;

export function selectMemberListStatus(state: RootState) {
  if (state.directory.hasAllMembers) {
    return 'complete';
  }
  return selectIsOnline(state) ? 'loading' : 'incomplete';
}

/** Reliable only while the `members` topic is watched. */
export const selectIsOnlyMember = ({ directory }: RootState) =>
  directory.hasAllMembers && Object.keys(directory.users).length === 1;
