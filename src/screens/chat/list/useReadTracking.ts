import { throttle } from 'es-toolkit';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectIsCaughtUp } from '../../../store/selectors/presence';
import { readingStarted, readingStopped } from '../../../store/slices/presence';
import { markChatSeen } from '../../../usecases/markChatSeen';
import type { ThreadRow } from './threadRows';
import type { ThreadScroll } from './useThreadScroll';

/** Limits writes, and keeps them out of the frame that renders a new message. */
const MARK_INTERVAL_MS = 500;

/**
 * Advances the read mark to the newest message on screen, while the thread is in view. Returns the
 * function to call after scrolling.
 */
export function useReadTracking(
  itemId: string,
  rows: ThreadRow[],
  isInView: boolean,
  { listRef, isAtEnd, isAtEndRef }: ThreadScroll,
) {
  const dispatch = useAppDispatch();
  const isCaughtUp = useAppSelector(state => selectIsCaughtUp(state, itemId));

  const scheduleMark = useMemo(() => {
    const markVisibleMessages = () => {
      const list = listRef.current;
      if (!list || !isInView) {
        return;
      }
      const seenRowCount = isAtEndRef.current
        ? Infinity
        : list.computeVisibleIndices().endIndex + 1;
      const newestMessage = list.props.data
        ?.slice(0, seenRowCount)
        .flatMap(row => ('message' in row && !row.message.sendEntry ? row.message : []))
        .at(-1);
      dispatch(markChatSeen(itemId, newestMessage?.sentAt ?? 0));
    };
    return throttle(markVisibleMessages, MARK_INTERVAL_MS, { edges: ['trailing'] });
  }, [dispatch, isAtEndRef, isInView, itemId, listRef]);

  useEffect(() => scheduleMark(), [scheduleMark, rows]);
  // A layout effect, so that the list is still mounted during the cleanup.
  useLayoutEffect(() => scheduleMark.flush, [scheduleMark]);

  useEffect(() => {
    if (!isInView || !isCaughtUp || !isAtEnd || !isAtEndRef.current) {
      return;
    }
    dispatch(markChatSeen(itemId));
    dispatch(readingStarted(itemId));
    return () => {
      dispatch(markChatSeen(itemId));
      dispatch(readingStopped(itemId));
    };
  }, [dispatch, isAtEnd, isAtEndRef, isCaughtUp, isInView, itemId]);

  return scheduleMark;
}
