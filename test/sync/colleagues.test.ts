import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { IN_FILTER_SIZE } from '../../domain/limits';
import { collections, getMessageCollection } from '../../functions/src/core/collections';
import { selectUserName } from '../../src/store/selectors/directory';
import { selectSeenText } from '../../src/store/selectors/presence';
import { storeDocuments } from '../functions/support/documents';
import { createRandomId } from '../functions/support/seedTeam';
import { createMessage, createProject, createReadMark } from '../support/factories';
import { startAssigneeClient } from './support/server';
import { closeSyncClients } from './support/syncClient';

let team;
let item;
let client;

const getUser = userId => client.getState().directory.users[userId];
const waitForUser = userId => client.waitForState(state => state.directory.users[userId]);
const updateUser = (user, fields) => collections.users.doc(user.id).update(fields);

function addProjectMember(user) {
  return collections.projects
    .doc(team.project.id)
    .update({ memberIds: FieldValue.arrayUnion(user.id) });
}

async function storeMessage(authorId) {
  const now = Date.now();
  const address = { itemId: item.id, projectId: item.projectId };
  const message = createMessage({
    ...address,
    id: createRandomId(),
    authorId,
    sentAt: now,
    updatedAt: now,
  });
  await storeDocuments(getMessageCollection(item.id), [message]);
  return message;
}

beforeEach(async () => {
  ({ team, item, client } = await startAssigneeClient());
  await waitForUser(team.lead.id);
});
afterEach(closeSyncClients);

it('does not read an admin who shares no project with the user', () => {
  expect(getUser(team.admin.id)).toBeUndefined();
});

it('reads an admin who joins the project', async () => {
  await addProjectMember(team.admin);

  expect(await waitForUser(team.admin.id)).toEqual(team.admin);
});

it('reads the new role of a colleague who becomes an admin', async () => {
  await updateUser(team.lead, { role: 'admin' });
  await client.waitForState(() => getUser(team.lead.id).role !== team.lead.role);

  expect(getUser(team.lead.id)).toEqual({ ...team.lead, role: 'admin' });
});

it("listens to an admin who is a member of the open item's project", async () => {
  await addProjectMember(team.admin);
  client.watch({ name: 'item', itemId: item.id });
  await waitForUser(team.admin.id);
  await updateUser(team.admin, { active: false });
  await client.waitForState(() => !getUser(team.admin.id).active);

  expect(getUser(team.admin.id)).toEqual({ ...team.admin, active: false });
});

it('reads the colleagues of more projects than one query can name', async () => {
  const { member, nonMember, organization, project } = team;
  const memberIds = [member.id, nonMember.id];
  const projects = range(IN_FILTER_SIZE - 1).map(() =>
    createProject({ id: createRandomId(), orgId: organization.id, memberIds }),
  );
  const projectIds = projects.map(({ id }) => id);
  await storeDocuments(collections.projects, projects);
  await updateUser(nonMember, { projectIds });
  await updateUser(member, { projectIds: [project.id, ...projectIds] });

  expect(await waitForUser(nonMember.id)).toEqual({ ...nonMember, projectIds });
});

it('reads the author of an earlier message before its chat is opened', async () => {
  await client.killApp();
  await storeMessage(team.admin.id);
  await storeMessage(team.lead.id);
  await client.restart();

  expect(await waitForUser(team.admin.id)).toEqual(team.admin);
});

it('names an admin who has seen the open chat', async () => {
  const { sentAt } = await storeMessage(team.lead.id);
  const address = { itemId: item.id, projectId: item.projectId };
  await storeDocuments(collections.readMarks, [
    createReadMark({ ...address, userId: team.admin.id, seenThroughAt: sentAt }),
  ]);
  client.watch({ name: 'chat', itemId: item.id });

  expect(await client.waitForState(state => selectSeenText(state, item.id))).toBe('Seen by Ada');
});

it('calls the author of a message a former member when their account is gone', async () => {
  await storeMessage('deleted-user');
  await client.waitForState(state => state.directory.removedUserIds.length > 0);

  expect(selectUserName(client.getState(), 'deleted-user')).toBe('Former member');
});
