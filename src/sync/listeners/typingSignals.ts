import type { Action } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { call, delay, fork, put, race, select, take } from 'typed-redux-saga';
import type { ItemAddress } from '../../../domain/models';
import { selectIsLive } from '../../store/selectors/device';
import { selectUserId } from '../../store/selectors/session';
import { writeQueued } from '../../store/slices/outbox';
import { messageTyped, typingExpired } from '../../store/slices/presence';
import { forkForEach, getRepositories } from '../effects';

/** A message that is sent sooner than this needs no signal, and does not queue behind one. */
const TYPING_DELAY_MS = 500;
export const TYPING_INTERVAL_MS = 3000;
/** Counted from receipt, so that it does not depend on any device's clock. */
export const TYPING_TIMEOUT_MS = 6000;

function* sendTypingSignal(address: ItemAddress) {
  const { readMarks } = yield* getRepositories();
  yield* delay(TYPING_DELAY_MS);
  if (yield* select(selectIsLive)) {
    const userId = yield* select(selectUserId);
    // A failed signal is not retried: it would be out of date.
    yield* call(() => readMarks.setTyping(userId, address, true).catch(noop));
  }
  yield* delay(TYPING_INTERVAL_MS - TYPING_DELAY_MS);
}

function* sendTypingSignals(address: ItemAddress) {
  while (true) {
    yield* take(
      (action: Action) => messageTyped.match(action) && action.payload === address.itemId,
    );
    yield* race([call(sendTypingSignal, address), take(writeQueued.match)]);
  }
}

/** Sends the user's typing signals, throttled, and expires those of other users. */
export function* exchangeTypingSignals(address: ItemAddress) {
  const { itemId } = address;
  yield* fork(sendTypingSignals, address);
  yield* forkForEach(
    state => Object.entries(state.presence.chats[itemId]?.typingAtByUserId ?? {}),
    function* ([userId]) {
      yield* delay(TYPING_TIMEOUT_MS);
      yield* put(typingExpired({ itemId, userId }));
    },
  );
}
