import { setTimeout as delay } from 'node:timers/promises';
import { getLocalDay } from '../../domain/calendar';
import type { User, WorkItem } from '../../domain/models';
import type { QueuedWrite } from '../../domain/queuedWrites';
import type { OutboxEntry } from '../../src/store/outboxEntry';
import { selectRefusedEntries, selectWaitingEntries } from '../../src/store/selectors/outbox';
import { writeDiscarded } from '../../src/store/slices/outbox';
import { markChatSeen } from '../../src/usecases/markChatSeen';
import { createCredentials, createMessageWrite } from '../sync/support/server';
import { createSyncClient } from '../sync/support/syncClient';
import { BUSY_ITEM_COUNT, type FaultKind, type Step } from './steps';

/** A fault lasts until this many writes wait, or until the client's next fault. */
const MAX_WAITING_COUNT = 8;

export interface RecordedWrite {
  id: string;
  itemId: string;
  write: QueuedWrite;
}

/** A client that performs steps, and records what it queued and what it saw refused. */
export async function createSimulatedUser(user: User, items: WorkItem[]) {
  const client = await createSyncClient(await createCredentials(user), { reportsCuts: true });
  const writes: RecordedWrite[] = [];
  const refusedEntries = new Map<string, OutboxEntry>();
  const undeletedMessages: RecordedWrite[] = [];

  function recordWrite(item: WorkItem, write: QueuedWrite): RecordedWrite {
    const recordedWrite = { id: client.queueWrite(item, write), itemId: item.id, write };
    writes.push(recordedWrite);
    return recordedWrite;
  }

  function changeOwnMessage({ action, index }: Step) {
    const message = action === 'deleteMessage' ? undeletedMessages.pop() : undeletedMessages.at(-1);
    const item = items.find(({ id }) => id === message?.itemId);
    if (message && item) {
      const messageId = message.id;
      recordWrite(
        item,
        action === 'deleteMessage'
          ? { kind: 'deleteMessage', messageId }
          : { kind: 'editMessage', messageId, body: `Edit ${index}`, mentions: [] },
      );
    }
  }

  function performAction(step: Step) {
    const { action, index, itemIndex, variant } = step;
    const item = items[itemIndex % BUSY_ITEM_COUNT];
    switch (action) {
      case 'sendMessage':
        return undeletedMessages.push(recordWrite(item, createMessageWrite(`Message ${index}`)));
      case 'editMessage':
      case 'deleteMessage':
        return changeOwnMessage(step);
      case 'addComment':
        return recordWrite(item, {
          kind: action,
          commentKind: 'comment',
          body: `Comment ${index}`,
        });
      case 'logTime': {
        const hours = 0.25 * (1 + (variant % 2));
        const date = getLocalDay(Date.now());
        return recordWrite(item, { kind: action, date, hours, note: `Note ${index}` });
      }
      case 'setPin':
        return recordWrite(items[itemIndex], { kind: action, pinned: variant % 6 > 0 });
      case 'updateItem': {
        const { version } = client.getState().items.byId[item.id] ?? item;
        // The estimate is unique, so it identifies this edit in the item's activity.
        const edit = { estimateHours: (index + 1) / 4 };
        return recordWrite(item, { kind: action, version, edit });
      }
      case 'readChat':
        return client.dispatch(markChatSeen(item.id));
      case 'openChat':
        client.watch({ name: 'item', itemId: item.id }, 'itemScreen');
        return client.watch({ name: 'chat', itemId: item.id }, 'chatTab');
    }
  }

  /** Ends every fault, and returns to the app as its user would. */
  function clearFaults() {
    client.proxy.setLatency(0);
    client.proxy.failNextRequests(0);
    client.setNetwork(true);
    client.setForeground(false);
    client.setForeground(true);
  }

  async function injectFault(fault: FaultKind, variant: number) {
    clearFaults();
    // Lets the fault strike at a varying point of the send in progress.
    await delay(variant);
    switch (fault) {
      case 'dropConnections':
        return client.proxy.dropConnections();
      case 'addLatency':
        return client.proxy.setLatency(variant * 2);
      case 'failRequests':
        return client.proxy.failNextRequests(1 + (variant % 3));
      case 'dropResponses':
      case 'blackhole':
        return client.proxy.setMode(fault);
      case 'loseNetwork':
        return client.setNetwork(false);
      case 'killApp':
        return client.restart();
    }
  }

  /** Records the refusals that the Outbox shows, and discards them to stay below its limit. */
  function collectRefusals() {
    for (const entry of selectRefusedEntries(client.getState())) {
      refusedEntries.set(entry.id, entry);
      client.dispatch(writeDiscarded(entry.id));
    }
  }

  return {
    user,
    client,
    writes,
    refusedEntries,

    async performStep(step: Step) {
      performAction(step);
      await (step.fault ? injectFault(step.fault, step.variant) : delay(10));
      if (selectWaitingEntries(client.getState()).length >= MAX_WAITING_COUNT) {
        clearFaults();
        await client.waitForState(state => selectWaitingEntries(state).length <= 1);
      }
      collectRefusals();
    },

    async finishSending() {
      clearFaults();
      await client.waitForOutbox();
      await client.waitForState(state => Object.keys(state.coalescedWrites).length === 0);
      collectRefusals();
    },
  };
}

export type SimulatedUser = Awaited<ReturnType<typeof createSimulatedUser>>;
