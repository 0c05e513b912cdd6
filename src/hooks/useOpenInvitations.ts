import { findOpenInvitations } from '../../domain/invitations';
import type { Invitation } from '../../domain/models';
import { useNow } from './useNow';
import { useProfile } from './useProfile';
import { useAppSelector } from './useStore';

/** The invitations to offer the signed-in user. Null until they have loaded. */
export function useOpenInvitations(): Invitation[] | null {
  const profile = useProfile();
  const invitations = useAppSelector(state => state.directory.receivedInvitations);
  const now = useNow();
  return invitations && findOpenInvitations(invitations, profile, now);
}
