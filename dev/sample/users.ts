import type { Role } from '../../domain/models';
import type { Profile } from '../client/accounts';

export const SAMPLE_PASSWORD = 'intray-sample';

function defineUser(displayName: string, mailbox: string, role: Role): Profile & { role: Role } {
  return { displayName, email: `${mailbox}@northfield.test`, password: SAMPLE_PASSWORD, role };
}

export const SAMPLE_USERS = {
  maya: defineUser('Maya Okafor', 'maya', 'admin'),
  lena: defineUser('Lena Berg', 'lena', 'lead'),
  ravi: defineUser('Ravi Shah', 'ravi', 'member'),
  leo: defineUser('Leo Costa', 'leo', 'member'),
  chloe: defineUser('Chloé Martin', 'chloe', 'member'),
};

export type SampleUserName = keyof typeof SAMPLE_USERS;
