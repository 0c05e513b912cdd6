import { addDays, getLocalDay, getLocalTimeZone, getWeek } from '../../domain/calendar';
import type { Account } from '../client/accounts';
import { addComment, readItem, sendMessage } from '../client/documents';
import { waitUntil } from '../waitUntil';
import { markItemSeen } from './markItemSeen';
import type { SampleAction } from './types';
import type { SampleUserName } from './users';

export type SampleAccounts = Record<SampleUserName, Account>;

/** Time can be logged only in the current week, so an earlier day becomes its first day. */
function getEntryDay(daysAgo: number): string {
  const today = getLocalDay(Date.now());
  const day = addDays(today, -daysAgo);
  const { firstDay } = getWeek(today, 'mon');
  return day < firstDay ? firstDay : day;
}

export async function performAction(
  accounts: SampleAccounts,
  itemId: string,
  action: SampleAction,
): Promise<unknown> {
  const actor = accounts[action.actor];
  const item = await readItem(actor, itemId);
  const { version } = item;

  switch (action.type) {
    case 'chat': {
      const mentions = Object.values(accounts)
        .filter(account => action.text.includes(`@${account.displayName}`))
        .map(account => account.id);
      const messageId = await sendMessage(actor, item, action.text, { mentions });
      // A chat summary that is written after a user signs in would raise an alert.
      return waitUntil(
        async () => (await readItem(actor, itemId)).chat?.lastMessageId === messageId,
      );
    }
    case 'comment':
    case 'status':
      return addComment(actor, item, action.text, action.type);
    case 'route': {
      const toUserId = accounts[action.recipient].id;
      return actor.callOperation('routeItem', { itemId, version, toUserId, note: action.text });
    }
    case 'reject': {
      const toUserId = accounts[action.recipient].id;
      return actor.callOperation('rejectItem', { itemId, version, toUserId, reason: action.text });
    }
    case 'share': {
      const toUserIds = [accounts[action.recipient].id];
      return actor.callOperation('shareItem', { itemId, toUserIds, message: action.text });
    }
    case 'move': {
      const edit = { stateId: action.stateId };
      return actor.callOperation('updateItem', { itemId, version, edit });
    }
    case 'logTime':
      return actor.callOperation('logTime', {
        itemId,
        date: getEntryDay(action.daysAgo),
        hours: action.hours,
        note: action.text ?? '',
        timeZone: getLocalTimeZone(),
      });
    case 'pin':
      return actor.callOperation('setPin', { itemId, pinned: true });
    case 'open':
      return markItemSeen(actor, item);
  }
}
