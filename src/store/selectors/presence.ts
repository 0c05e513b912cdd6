import { formatSeenBy, formatTyping } from '../../../domain/presenceText';
import type { RootState } from '../rootReducer';
import { selectMessages } from './chatMessages';
import { selectUserId } from './session';

function selectOtherNames(state: RootState, userIds: string[]): string[] {
  return userIds
    .filter(userId => userId !== selectUserId(state))
    .flatMap(userId => state.directory.users[userId]?.displayName ?? [])
    .sort();
}

export const selectIsCaughtUp = (state: RootState, itemId: string) =>
  state.presence.chats[itemId]?.isCaughtUp ?? false;

export function selectTypingText(state: RootState, itemId: string): string | null {
  const userIds = Object.keys(state.presence.chats[itemId]?.typingAtByUserId ?? {});
  return formatTyping(selectOtherNames(state, userIds));
}

/** Names those who have seen the newest message, apart from its author and the user. */
export function selectSeenText(state: RootState, itemId: string): string | null {
  const message = selectMessages(state, itemId).at(-1);
  if (!message || message.sendEntry) {
    return null;
  }
  const userIds = (state.presence.chats[itemId]?.marks ?? [])
    .filter(mark => mark.seenThroughAt >= message.sentAt && mark.userId !== message.authorId)
    .map(mark => mark.userId);
  return formatSeenBy(selectOtherNames(state, userIds));
}
