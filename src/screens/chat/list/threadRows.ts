import { weakMapMemoize } from '@reduxjs/toolkit';
import { getLocalDay, type CalendarDay } from '../../../../domain/calendar';
import { getDeliveryStatus, type DisplayedMessage } from '../../../store/selectors/chatMessages';

/** One author's messages form a group while each follows the previous one within this time. */
const GROUP_INTERVAL_MS = 5 * 60_000;

export const DIVIDER_KEY = 'row:divider';

export interface MessageRowData {
  kind: 'ownMessage' | 'otherMessage';
  key: string;
  message: DisplayedMessage;
  startsGroup: boolean;
  endsGroup: boolean;
}

export type ThreadRow =
  | MessageRowData
  | { kind: 'day'; key: string; day: CalendarDay }
  | { kind: 'divider'; key: string; label: string }
  | { kind: 'presence'; key: string };

const PRESENCE_ROW: ThreadRow = { kind: 'presence', key: 'row:presence' };

// Memoized, so that an unchanged row keeps its identity and is not rendered again.
const getDay = weakMapMemoize((message: DisplayedMessage) => getLocalDay(message.sentAt));
const getMessageRow = weakMapMemoize(
  (
    message: DisplayedMessage,
    userId: string,
    startsGroup: boolean,
    endsGroup: boolean,
  ): MessageRowData => {
    const kind = message.authorId === userId ? 'ownMessage' : 'otherMessage';
    return { kind, key: message.id, message, startsGroup, endsGroup };
  },
);

interface RowOptions {
  userId: string;
  /** The "new messages" line, and the message that it precedes. */
  divider: { messageId: string | null; label: string } | null;
  /**
   * Leaves out the first message, because its day separator and author line depend on a message
   * that is not loaded. The rows then keep their heights when an older page arrives.
   */
  skipsFirstMessage: boolean;
}

/** The rows of a thread, oldest first. The last row is always the presence line. */
export function buildThreadRows(
  messages: DisplayedMessage[],
  { userId, divider, skipsFirstMessage }: RowOptions,
): ThreadRow[] {
  const areGrouped = (earlier?: DisplayedMessage, later?: DisplayedMessage) =>
    earlier !== undefined &&
    later !== undefined &&
    earlier.authorId === later.authorId &&
    later.sentAt - earlier.sentAt < GROUP_INTERVAL_MS &&
    getDay(earlier) >= getDay(later) &&
    getDeliveryStatus(earlier) === getDeliveryStatus(later) &&
    getDeliveryStatus(earlier) !== 'notSent' &&
    later.id !== divider?.messageId;

  const rows: ThreadRow[] = [];
  let latestDay: CalendarDay = '';
  messages.forEach((message, index) => {
    // A queued message carries this device's time, which can precede the server's.
    const startsDay = getDay(message) > latestDay;
    if (startsDay) {
      latestDay = getDay(message);
    }
    if (index === 0 && skipsFirstMessage) {
      return;
    }
    if (startsDay) {
      rows.push({ kind: 'day', key: `day:${latestDay}`, day: latestDay });
    }
    if (message.id === divider?.messageId) {
      rows.push({ kind: 'divider', key: DIVIDER_KEY, label: divider.label });
    }
    const startsGroup = !areGrouped(messages[index - 1], message);
    rows.push(
      getMessageRow(message, userId, startsGroup, !areGrouped(message, messages[index + 1])),
    );
  });
  return [...rows, PRESENCE_ROW];
}
