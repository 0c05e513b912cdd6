import { createItem, createProject, createUser } from '../test/support/factories';
import { getDefaultRejectRecipientId, getDefaultRouteStateId } from './handOver';

describe('getDefaultRejectRecipientId', () => {
  const item = createItem({ assignedBy: 'sender', createdBy: 'creator' });

  test.each([
    ['whoever handed the item over', ['creator', 'other', 'sender'], 'sender'],
    ['the creator when the sender is not eligible', ['other', 'creator'], 'creator'],
    ['the only eligible member', ['other'], 'other'],
    ['nobody among unrelated members', ['other', 'another'], undefined],
  ])('preselects %s', (_case, eligibleIds, expectedId) => {
    const recipients = eligibleIds.map(id => createUser({ id }));
    expect(getDefaultRejectRecipientId(item, recipients)).toBe(expectedId);
  });
});

describe('getDefaultRouteStateId', () => {
  test('reopens a rejected item', () => {
    const item = createItem({ stateCategory: 'rejected' });
    expect(getDefaultRouteStateId(item, createProject())).toBe('open');
  });

  test('keeps the state of any other item', () => {
    const item = createItem({ stateCategory: 'inProgress' });
    expect(getDefaultRouteStateId(item, createProject())).toBeNull();
  });
});
