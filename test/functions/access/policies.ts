import { mapValues } from 'es-toolkit';
import type { ErrorReason } from '../../../domain/errors';
import type { CallerName } from './scenario';

/** The outcome of one request for each kind of caller. */
export type Policy = Record<CallerName, 'ok' | ErrorReason>;

/** Refuses every invalid session, and gives each active user `outcome`. */
export function createSessionPolicy(outcome: Policy[CallerName]): Policy {
  return {
    signedOut: 'unauthenticated',
    unverified: 'unauthenticated',
    passwordOnly: 'unauthenticated',
    staleSignIn: 'unauthenticated',
    deactivated: 'deactivated',
    invitee: outcome,
    foreignAdmin: outcome,
    colleague: outcome,
    removedMember: outcome,
    member: outcome,
    otherLead: outcome,
    owner: outcome,
    lead: outcome,
    admin: outcome,
  };
}

export const ACTIVE_USERS = createSessionPolicy('ok');

export function createUniformPolicy(outcome: Policy[CallerName]): Policy {
  return mapValues(ACTIVE_USERS, () => outcome);
}

export const PROJECT_USERS: Policy = {
  ...ACTIVE_USERS,
  invitee: 'noAccess',
  foreignAdmin: 'noAccess',
  colleague: 'noAccess',
  removedMember: 'noAccess',
};
export const ITEM_UPDATERS: Policy = {
  ...PROJECT_USERS,
  member: 'forbidden',
  otherLead: 'forbidden',
};
export const PROJECT_MANAGERS: Policy = { ...ITEM_UPDATERS, owner: 'forbidden' };
export const AUTHOR: Policy = { ...ITEM_UPDATERS, lead: 'forbidden', admin: 'forbidden' };

/** For a request without ids, which the foreign admin makes for their own organization. */
export const ANY_ADMIN: Policy = {
  ...createSessionPolicy('forbidden'),
  invitee: 'noAccess',
  foreignAdmin: 'ok',
  admin: 'ok',
};
export const OWN_ADMIN: Policy = { ...ANY_ADMIN, foreignAdmin: 'notFound' };

/** The allowed caller with the most rights, or `admin` when the policy allows nobody. */
export function getPrivilegedCallerName(policy: Policy): CallerName {
  return (Object.keys(policy) as CallerName[]).findLast(name => policy[name] === 'ok') ?? 'admin';
}
