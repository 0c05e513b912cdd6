import { invariant } from 'es-toolkit';
import type { User } from '../../domain/models';
import { selectProfile } from '../store/selectors/session';
import { useAppSelector } from './useStore';

/** The signed-in user. For screens that are mounted only while there is one. */
export function useProfile(): User {
  const profile = useAppSelector(selectProfile);
  invariant(profile, 'useProfile requires a signed-in user, but session.profile is null');
  return profile;
}
