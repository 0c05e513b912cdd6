/** The name shown for a user id whose account was deleted. */
export const FORMER_MEMBER_NAME = 'Former member';

export function getFirstName(displayName: string): string {
  return displayName === FORMER_MEMBER_NAME ? displayName : displayName.replace(/\s.*/, '');
}
