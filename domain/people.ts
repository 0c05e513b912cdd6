/** The name shown for a user id whose account was deleted. */
export const FORMER_MEMBER_NAME = 'Former member';

/** The name shown for a user whom the device does not hold. */
export function getFallbackName(userId: string, removedUserIds: string[]): string {
  return removedUserIds.includes(userId) ? FORMER_MEMBER_NAME : 'Colleague';
}

export function getFirstName(displayName: string): string {
  return displayName === FORMER_MEMBER_NAME ? displayName : displayName.replace(/\s.*/, '');
}
