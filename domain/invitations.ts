import { countDaysBetween, getLocalDay } from './calendar';
import type { Invitation, User } from './models';
import { isAdmin } from './rights';

export function isInvitationExpired({ expiresAt }: Invitation, now: number): boolean {
  return expiresAt <= now;
}

/** "Expires in 13 days", "Expires today" or "Expired yesterday", in the device's time zone. */
export function formatInvitationExpiry(invitation: Invitation, now: number): string {
  const dayCount = Math.abs(countDaysBetween(getLocalDay(now), getLocalDay(invitation.expiresAt)));
  return isInvitationExpired(invitation, now)
    ? `Expired ${['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`}`
    : `Expires ${['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}`;
}

/**
 * The `invitations` to offer `user`. To accept one, a user in an organization must also be its only
 * member, which their own document cannot show.
 */
export function findOpenInvitations(invitations: Invitation[], user: User, now: number) {
  const canJoin = user.orgId === null || (isAdmin(user) && user.projectIds.length === 0);
  return invitations.filter(
    invitation =>
      canJoin && invitation.orgId !== user.orgId && !isInvitationExpired(invitation, now),
  );
}
