import { getLocalDay } from '../../domain/calendar';
import { AppError } from '../../domain/errors';
import { collections } from '../../functions/src/core/collections';
import { selectItem } from '../../src/store/selectors/items';
import { selectOutboxEntries } from '../../src/store/selectors/outbox';
import { findDocuments, readDocument } from '../functions/support/documents';
import { seedItem } from '../functions/support/seedTeam';
import { waitUntil } from '../support/waitUntil';
import {
  createMessageWrite,
  readMessageBodies,
  readMessages,
  startAssigneeClient,
} from './support/server';
import { closeSyncClients } from './support/syncClient';

afterEach(closeSyncClients);

const createTimeWrite = (date = getLocalDay(Date.now())) => ({
  kind: 'logTime',
  date,
  hours: 2,
  note: 'Fitted the sensor',
});

describe('delivery', () => {
  it('sends queued messages in order when the network returns', async () => {
    const { item, client } = await startAssigneeClient();
    client.setNetwork(false);
    client.queueWrite(item, createMessageWrite('First'));
    client.queueWrite(item, createMessageWrite('Second'));

    client.setNetwork(true);
    await client.waitForOutbox();

    expect(selectOutboxEntries(client.getState())).toEqual([]);
    expect(await readMessageBodies(item)).toEqual(['First', 'Second']);
  });

  it('keeps a message unchanged after its acknowledgement is lost', async () => {
    const { item, client } = await startAssigneeClient();
    client.queueWrite(item, createMessageWrite('Opens the write stream'));
    await client.waitForOutbox();

    client.proxy.setMode('dropResponses');
    client.queueWrite(item, createMessageWrite('Unacknowledged'));
    const storedMessage = await waitUntil(async () => (await readMessages(item))[1]);
    client.proxy.setMode('pass');
    await client.waitForOutbox();

    expect(selectOutboxEntries(client.getState())).toEqual([]);
    expect((await readMessages(item)).slice(1)).toEqual([storedMessage]);
  });

  it('logs time once after the reply is lost', async () => {
    const { item, client } = await startAssigneeClient();
    client.proxy.setMode('dropResponses');
    client.queueWrite(item, createTimeWrite());
    await waitUntil(async () => (await readDocument(collections.workItems, item.id)).loggedHours);

    client.proxy.setMode('pass');
    await client.waitForOutbox();

    expect(selectOutboxEntries(client.getState())).toEqual([]);
    expect(await readDocument(collections.workItems, item.id)).toMatchObject({ loggedHours: 2 });
  });

  it('sends a message once when the app is killed before and after each request', async () => {
    const interruptions = ['beforeRequest', 'afterRequest', 'beforeRequest', 'afterRequest'];
    let isInterrupted = false;
    const { item, client } = await startAssigneeClient({
      instrumentRepositories({ chat }) {
        const { createMessage } = chat;
        const interruption = interruptions.shift();
        if (interruption) {
          chat.createMessage = async message => {
            await Promise.allSettled(
              interruption === 'afterRequest' ? [createMessage(message)] : [],
            );
            isInterrupted = true;
            return new Promise(() => {});
          };
        }
      },
    });

    client.queueWrite(item, createMessageWrite('Sent once'));
    for (let killCount = 0; killCount < 4; killCount++) {
      await waitUntil(() => isInterrupted);
      isInterrupted = false;
      await client.restart();
    }
    await client.waitForOutbox();

    expect(selectOutboxEntries(client.getState())).toEqual([]);
    expect(await readMessageBodies(item)).toEqual(['Sent once']);
  });

  it('holds back later writes to an item until a 502 is retried', async () => {
    const { item, client } = await startAssigneeClient();
    client.proxy.failNextRequests(1);
    const entryId = client.queueWrite(item, createTimeWrite());
    const commentId = client.queueWrite(item, {
      kind: 'addComment',
      commentKind: 'status',
      body: 'Logged',
    });
    await client.waitForOutbox();

    const { createTime: entryTime } = await collections.timeEntries.doc(entryId).get();
    const { createTime: commentTime } = await collections.comments.doc(commentId).get();
    expect(commentTime.toMillis()).toBeGreaterThan(entryTime.toMillis());
  });

  it('sends writes to other items while one item gets 502 responses', async () => {
    const { team, item, client } = await startAssigneeClient();
    const otherItem = await seedItem(team);
    client.proxy.failNextRequests(Infinity);

    client.queueWrite(item, createTimeWrite());
    client.queueWrite(otherItem, createMessageWrite('Not held back'));
    await client.waitForState(state => selectOutboxEntries(state).length === 1);

    expect(await readMessageBodies(otherItem)).toEqual(['Not held back']);
  });

  it('writes once when one id is queued twice', async () => {
    const { item, client } = await startAssigneeClient();
    const entryId = client.queueWrite(item, createTimeWrite());
    client.queueWrite(item, createTimeWrite(), entryId);
    await client.waitForOutbox();

    expect(await findDocuments(collections.timeEntries, { itemId: item.id })).toHaveLength(1);
  });
});

describe('refusals', () => {
  it('retries a message that was denied for a cause that has passed', async () => {
    const { item, client } = await startAssigneeClient({
      instrumentRepositories({ chat }) {
        jest.spyOn(chat, 'createMessage').mockRejectedValueOnce(new AppError('noAccess'));
      },
    });
    client.queueWrite(item, createMessageWrite('First'));
    client.queueWrite(item, createMessageWrite('Second'));
    await client.waitForOutbox();

    expect(await readMessageBodies(item)).toEqual(['First', 'Second']);
  });

  it('parks a refused entry with its text and reason, and sends later entries', async () => {
    const { item, client } = await startAssigneeClient();
    const write = createTimeWrite('2020-01-06');
    client.queueWrite(item, write);
    client.queueWrite(item, createMessageWrite('Later'));
    await client.waitForOutbox();

    expect(selectOutboxEntries(client.getState())).toMatchObject([
      { status: 'refused', write, failure: { message: expect.stringContaining('current week') } },
    ]);
    expect(await readMessageBodies(item)).toEqual(['Later']);
  });

  it.each([
    ['notFound', ({ item }) => collections.workItems.doc(item.id).delete()],
    ['archived', ({ item }) => collections.projects.doc(item.projectId).update({ archived: true })],
    ['noAccess', ({ team }) => collections.users.doc(team.member.id).update({ projectIds: [] })],
  ])('gives the reason %s for a message that the rules deny', async (reason, changeServer) => {
    const { team, item, client } = await startAssigneeClient();
    client.setNetwork(false);
    client.queueWrite(item, createMessageWrite('Keep this text'));
    await changeServer({ team, item });

    client.setNetwork(true);
    await client.waitForOutbox();

    expect(selectOutboxEntries(client.getState())).toMatchObject([
      { write: { body: 'Keep this text' }, failure: { reason } },
    ]);
  });
});

describe('two edits queued offline', () => {
  async function queueTwoEdits() {
    const { item, client } = await startAssigneeClient();
    client.setNetwork(false);
    client.queueWrite(item, { kind: 'updateItem', version: 1, edit: { estimateHours: 3 } });
    client.queueWrite(item, { kind: 'updateItem', version: 1, edit: { priority: 'high' } });
    return { item, client };
  }

  async function reconnectAfterColleagueEdit(item, client) {
    await collections.workItems.doc(item.id).update({ priority: 'critical', version: 2 });
    client.setNetwork(true);
    await client.waitForOutbox();
  }

  it('are both shown before they are sent', async () => {
    const { item, client } = await queueTwoEdits();

    expect(selectItem(client.getState(), item.id)).toMatchObject({
      estimateHours: 3,
      priority: 'high',
    });
  });

  it('both apply', async () => {
    const { item, client } = await queueTwoEdits();
    client.setNetwork(true);
    await client.waitForOutbox();

    expect(await readDocument(collections.workItems, item.id)).toMatchObject({
      estimateHours: 3,
      priority: 'high',
      version: 3,
    });
  });

  it('both conflict with an edit that a colleague made meanwhile', async () => {
    const { item, client } = await queueTwoEdits();
    await reconnectAfterColleagueEdit(item, client);

    const reasons = selectOutboxEntries(client.getState()).map(entry => entry.failure.reason);
    expect(reasons).toEqual(['conflict', 'conflict']);
    expect((await readDocument(collections.workItems, item.id)).priority).toBe('critical');
  });

  it('can be applied again from the conflict toast', async () => {
    const { item, client } = await queueTwoEdits();
    await reconnectAfterColleagueEdit(item, client);
    const { button } = await client.waitForState(
      ({ toast }) => toast.current?.button.action.payload.write.edit.priority && toast.current,
    );

    client.dispatch(button.action);
    await client.waitForOutbox();

    expect((await readDocument(collections.workItems, item.id)).priority).toBe('high');
  });
});
