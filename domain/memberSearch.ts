import { countBy } from 'es-toolkit';
import type { User } from './models';
import { collapseWhitespace, foldText } from './text';

/** An organization with fewer members than this is read whole, and searched on the device. */
export const MEMBER_PAGE_SIZE = 100;

/** The field values that each filter of the member list requires. */
export const MEMBER_FILTERS = {
  all: {},
  admins: { role: 'admin' },
  leads: { role: 'lead' },
  deactivated: { active: false },
} satisfies Record<string, Partial<User>>;
export type MemberFilter = keyof typeof MEMBER_FILTERS;

export function matchesMemberFilter(user: User, filter: MemberFilter): boolean {
  const { role = user.role, active = user.active }: Partial<User> = MEMBER_FILTERS[filter];
  return user.role === role && user.active === active;
}

/** The `users` whose name or e-mail contains every word of `text`, ignoring case and accents. */
export function filterMembers(users: User[], text: string): User[] {
  const words = collapseWhitespace(foldText(text)).split(' ');
  return users.filter(({ displayName, email }) => {
    const name = foldText(displayName);
    // Colleagues share a mail domain, so only the start of an address is distinctive.
    return words.every(word => name.includes(word) || email.startsWith(word));
  });
}

/** The ids of the `users` whose name another of them also has. */
export function findNamesakeIds(users: User[]): string[] {
  const nameCounts = countBy(users, user => foldText(user.displayName));
  return users.filter(user => nameCounts[foldText(user.displayName)] !== 1).map(user => user.id);
}
