import type { TokenOptions } from '@firebase/rules-unit-testing';
import type { User } from '../../../domain/models';
import { createUser } from '../../support/factories';
import { LEAD_ID, MEMBER_ID, OWNER_ID, toFields, type Documents } from './documents';

export interface Actor {
  /** Null when signed out. */
  userId: string | null;
  token?: TokenOptions;
  /** The actor's user document. */
  documents: Documents;
}

/** Epoch seconds. */
export const RESET_TIME = 1_600_000_000;

export function createActor(overrides: Partial<User>, claims: TokenOptions = {}): Actor {
  const user = createUser(overrides);
  return {
    userId: user.id,
    token: {
      auth_time: RESET_TIME - 1,
      validAfter: 0,
      email: user.email,
      email_verified: true,
      firebase: { sign_in_provider: 'custom' },
      ...claims,
    },
    documents: { [`users/${user.id}`]: toFields(user) },
  };
}

const PASSWORD_SIGN_IN = { firebase: { sign_in_provider: 'password' } } as const;
const NO_PROFILE = { [`users/${OWNER_ID}`]: null };

/**
 * An actor without an `id` has the owner's uid, and so owns every target document. Its denial
 * therefore comes from the one respect in which it differs from `owner`.
 */
export const ACTORS = {
  signedOut: { userId: null, documents: {} },
  unverified: {
    ...createActor({}, { ...PASSWORD_SIGN_IN, email_verified: false }),
    documents: NO_PROFILE,
  },
  passwordOnly: createActor({}, PASSWORD_SIGN_IN),
  staleSignIn: createActor({ validAfter: RESET_TIME }),
  deactivated: createActor({ active: false }),
  foreignAdmin: createActor({
    id: 'foreign-admin',
    orgId: 'org-2',
    role: 'admin',
    projectIds: ['foreign-project'],
  }),
  colleague: createActor({ id: 'colleague', projectIds: ['project-2'] }),
  removedMember: createActor({ projectIds: [] }),
  member: createActor({ id: MEMBER_ID }),
  owner: createActor({}),
  lead: createActor({ id: LEAD_ID, role: 'lead' }),
  admin: createActor({ id: 'admin', role: 'admin', projectIds: ['project-1', 'project-2'] }),
} satisfies Record<string, Actor>;

export type ActorName = keyof typeof ACTORS;
