import { createItem, createProject, createUser } from '../test/support/factories';
import {
  canCreateProjects,
  canManageProject,
  canReadProject,
  canReceiveItem,
  canUpdateItem,
  isActiveMember,
} from './rights';

const project = createProject({
  memberIds: ['member', 'assignee', 'lead', 'otherLead', 'demotedLead'],
  leadIds: ['lead', 'demotedLead'],
});
const item = createItem({ assigneeId: 'assignee' });
const users = [
  createUser({ id: 'member' }),
  createUser({ id: 'assignee' }),
  createUser({ id: 'lead', role: 'lead' }),
  createUser({ id: 'otherLead', role: 'lead' }),
  createUser({ id: 'demotedLead' }),
  createUser({ id: 'admin', role: 'admin' }),
  createUser({ id: 'outsider', projectIds: [] }),
  createUser({ id: 'otherAdmin', role: 'admin', orgId: 'org-2', projectIds: ['project-2'] }),
];

const findUserIds = predicate => users.filter(predicate).map(user => user.id);

test('leads and admins create projects', () => {
  expect(findUserIds(canCreateProjects)).toEqual(['lead', 'otherLead', 'admin', 'otherAdmin']);
});

test("members and the organization's admins read a project", () => {
  expect(findUserIds(user => canReadProject(user, project.id))).toEqual([
    ...project.memberIds,
    'admin',
  ]);
});

test("its own leads and the organization's admins manage a project", () => {
  expect(findUserIds(user => canManageProject(user, project))).toEqual(['lead', 'admin']);
});

test("the assignee and the project's managers update an item", () => {
  expect(findUserIds(user => canUpdateItem(user, project, item))).toEqual([
    'assignee',
    'lead',
    'admin',
  ]);
});

test('an assignee who was removed from the project cannot update the item', () => {
  expect(canUpdateItem(createUser({ id: 'assignee', projectIds: [] }), project, item)).toBe(false);
});

test('members other than the assignee can receive an item', () => {
  expect(findUserIds(user => canReceiveItem(user, project, item))).toEqual([
    'member',
    'lead',
    'otherLead',
    'demotedLead',
  ]);
});

test('a deactivated user is not an active member', () => {
  expect(isActiveMember(createUser({ id: 'member', active: false }), project)).toBe(false);
});
