import type { RootState } from '../rootReducer';
import { selectIsOnline } from './device';

export const selectOrganizationName = (state: RootState) => state.directory.organization?.name;

/** `paged` is an organization that is too large to be read whole. */
export function selectMemberListStatus(state: RootState) {
  if (state.directory.hasAllMembers) {
    return 'complete';
  }
  if (!selectIsOnline(state)) {
    return 'incomplete';
  }
  return state.directory.memberPages.all ? 'paged' : 'loading';
}

/** Reliable only while the `members` topic is watched. */
export const selectIsOnlyMember = ({ directory }: RootState) =>
  directory.hasAllMembers && Object.keys(directory.users).length === 1;
