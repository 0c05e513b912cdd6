import type { Role } from '../../domain/models';
import type { Tone } from '../theme';

export const ROLE_TONES: Record<Role, Tone> = { member: 'neutral', lead: 'blue', admin: 'brand' };

/** For use inside a sentence. */
export const ROLE_PHRASES: Record<Role, string> = {
  member: 'a member',
  lead: 'a lead',
  admin: 'an admin',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  member: 'Works on items in their projects',
  lead: 'Also creates and runs projects',
  admin: 'Manages people and all projects',
};
