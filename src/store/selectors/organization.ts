import type { RootState } from '../rootReducer';

export const selectOrganizationName = (state: RootState) => state.directory.organization?.name;

/** Reliable only while the `members` topic is watched. */
export const selectIsOnlyMember = ({ directory }: RootState) =>
  directory.hasAllMembers && Object.keys(directory.users).length === 1;
