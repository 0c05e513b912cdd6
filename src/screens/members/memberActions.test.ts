import { createUser } from '../../../test/support/factories';
import { getMemberActions } from './memberActions';

const admin = createUser({ id: 'admin', role: 'admin' });
const otherAdmin = createUser({ id: 'other-admin', role: 'admin' });
const member = createUser({ id: 'member', role: 'member' });

function getEnabledLabels(target = member, colleagues = [member]) {
  return getMemberActions(target, admin.id, [admin, ...colleagues])
    .filter(action => !action.disabledReason)
    .map(action => action.label);
}

test('an active colleague can get another role or be deactivated', () => {
  expect(getEnabledLabels(member)).toEqual(['Make lead', 'Make admin', 'Deactivate']);
});

test('a deactivated colleague can be reactivated', () => {
  expect(getEnabledLabels({ ...member, active: false })).toEqual([
    'Reactivate',
    'Make lead',
    'Make admin',
  ]);
});

test('an admin can demote but not deactivate themselves', () => {
  expect(getEnabledLabels(admin, [otherAdmin])).toEqual(['Make member', 'Make lead']);
});

test('the last active admin cannot demote themselves', () => {
  expect(getEnabledLabels(admin, [{ ...otherAdmin, active: false }])).toEqual([]);
});
