import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadRow } from './threadRows';

/** The list counts as being at its end within this many points. */
const END_TOLERANCE = 24;
/** Scrolling up asks for older messages within this many list heights of the start. */
const PREFETCH_DISTANCE = 1.5;
/** Leaves this much of the preceding rows in view above a row that is scrolled to. */
export const ROW_OFFSET = { viewOffset: -56 };

/**
 * Keeps the end of the list in view as rows arrive and as the keyboard or the composer resizes it,
 * until the user scrolls up. From then on nothing moves.
 */
export function useThreadScroll(startsAtEnd: boolean, onApproachStart: () => void) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(startsAtEnd);
  // Layout callbacks can run before `isAtEnd` is rendered, so they read this copy.
  const isAtEndRef = useRef(startsAtEnd);
  const previousScrollRef = useRef({ offset: 0, contentHeight: 0 });

  const changeIsAtEnd = useCallback((value: boolean) => {
    isAtEndRef.current = value;
    setIsAtEnd(value);
  }, []);

  const handleLayout = useCallback(() => {
    const list = listRef.current;
    if (isAtEndRef.current) {
      list?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }, []);

  /** For positions that are reached without a scroll event, as in a list that fits its window. */
  const detectEnd = useCallback(() => {
    const list = listRef.current;
    if (list && list.computeVisibleIndices().endIndex + 1 === list.props.data?.length) {
      changeIsAtEnd(true);
      handleLayout();
    }
  }, [changeIsAtEnd, handleLayout]);

  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const offset = nativeEvent.contentOffset.y;
      const contentHeight = nativeEvent.contentSize.height;
      const listHeight = nativeEvent.layoutMeasurement.height;
      const previous = previousScrollRef.current;
      previousScrollRef.current = { offset, contentHeight };
      // The list also lowers the offset itself, by as much as the rows above have shrunk.
      const shrinkage = Math.max(0, previous.contentHeight - contentHeight);
      const hasScrolledUp = previous.offset - offset > shrinkage;

      if (contentHeight - listHeight - offset <= END_TOLERANCE) {
        changeIsAtEnd(true);
      } else if (hasScrolledUp) {
        changeIsAtEnd(false);
        if (offset < PREFETCH_DISTANCE * listHeight) {
          onApproachStart();
        }
      }
    },
    [changeIsAtEnd, onApproachStart],
  );

  const scrollToEnd = useCallback(() => {
    changeIsAtEnd(true);
    handleLayout();
  }, [changeIsAtEnd, handleLayout]);

  const scrollToIndex = useCallback(
    async (index: number) => {
      changeIsAtEnd(false);
      await listRef.current?.scrollToIndex({ index, ...ROW_OFFSET });
      detectEnd();
    },
    [changeIsAtEnd, detectEnd],
  );

  return {
    listRef,
    isAtEnd,
    isAtEndRef,
    handleLayout,
    handleScroll,
    detectEnd,
    scrollToEnd,
    scrollToIndex,
  };
}

export type ThreadScroll = ReturnType<typeof useThreadScroll>;
