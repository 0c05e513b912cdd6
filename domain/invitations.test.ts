import moment from 'moment';
import { createInvitation, createUser } from '../test/support/factories';
import { findOpenInvitations, formatInvitationExpiry } from './invitations';

const LOCAL_NOON = moment('2027-01-13T12:00').valueOf();

const addHours = (hours: number) => moment(LOCAL_NOON).add(hours, 'hours').valueOf();

describe('formatInvitationExpiry', () => {
  test.each([
    [14 * 24, 'Expires in 14 days'],
    [13, 'Expires tomorrow'],
    [1, 'Expires today'],
    [0, 'Expired today'],
    [-13, 'Expired yesterday'],
    [-3 * 24, 'Expired 3 days ago'],
  ])('an expiry %d hours after noon reads "%s"', (hours, expectedText) => {
    const invitation = createInvitation({ expiresAt: addHours(hours) });
    expect(formatInvitationExpiry(invitation, LOCAL_NOON)).toBe(expectedText);
  });
});

describe('findOpenInvitations', () => {
  const invitation = createInvitation({ orgId: 'org-2', expiresAt: addHours(1) });
  const newUser = createUser({ orgId: null, projectIds: [] });
  const adminWithoutProjects = createUser({ orgId: 'org-1', role: 'admin', projectIds: [] });

  test.each([
    ['a user without an organization', newUser],
    ['the admin of an organization without projects', adminWithoutProjects],
  ])('offers an invitation to %s', (_description, user) => {
    expect(findOpenInvitations([invitation], user, LOCAL_NOON)).toEqual([invitation]);
  });

  test.each([
    ['an admin with projects', createUser({ role: 'admin', projectIds: ['project-1'] })],
    ['a member without projects', createUser({ role: 'member', projectIds: [] })],
    ['a user who has accepted it', { ...adminWithoutProjects, orgId: 'org-2' }],
  ])('offers no invitation to %s', (_description, user) => {
    expect(findOpenInvitations([invitation], user, LOCAL_NOON)).toEqual([]);
  });

  test('omits an expired invitation', () => {
    expect(findOpenInvitations([invitation], newUser, invitation.expiresAt)).toEqual([]);
  });
});
