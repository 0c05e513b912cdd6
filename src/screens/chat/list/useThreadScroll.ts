import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadRow } from './threadRows';

/** Scrolling down reaches the end within this many points of it. */
const END_ENTRY_DISTANCE = 24;
/** Scrolling up leaves the end at once, so that the list never pulls against a drag. */
const END_EXIT_DISTANCE = 2;
/** Scrolling up asks for older messages within this many list heights of the start. */
const PREFETCH_DISTANCE = 1.5;

/**
 * Keeps the end of the list in view as rows arrive and as the keyboard or the composer resizes it,
 * until the user scrolls up. From then on nothing moves.
 */
export function useThreadScroll(initialRowKey: string | null, onApproachStart: () => void) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  /** The row at which the list mounts, or null for its end. `listKey` is the list's React key. */
  const [anchor, setAnchor] = useState({ rowKey: initialRowKey, listKey: 0 });
  const [isAtEnd, setIsAtEnd] = useState(initialRowKey === null);
  // Layout callbacks can run before `isAtEnd` is rendered, so they read this copy.
  const isAtEndRef = useRef(isAtEnd);
  const previousScrollRef = useRef({ offset: 0, contentHeight: 0 });

  const changeIsAtEnd = useCallback((value: boolean) => {
    isAtEndRef.current = value;
    setIsAtEnd(value);
  }, []);

  const handleLayout = useCallback(() => {
    if (isAtEndRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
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
      // A list that `showRow` replaced can still report the end of its last scroll.
      if (listHeight === 0) {
        return;
      }
      const previous = previousScrollRef.current;
      previousScrollRef.current = { offset, contentHeight };
      // The list also lowers the offset itself, by as much as the rows above have shrunk.
      const shrinkage = Math.max(0, previous.contentHeight - contentHeight);
      const hasScrolledUp = previous.offset - offset > shrinkage;
      const endDistance = contentHeight - listHeight - offset;

      if (hasScrolledUp && endDistance > END_EXIT_DISTANCE) {
        changeIsAtEnd(false);
        if (offset < PREFETCH_DISTANCE * listHeight) {
          onApproachStart();
        }
      } else if (endDistance <= END_ENTRY_DISTANCE) {
        changeIsAtEnd(true);
      }
    },
    [changeIsAtEnd, onApproachStart],
  );

  const scrollToEnd = useCallback(() => {
    changeIsAtEnd(true);
    handleLayout();
  }, [changeIsAtEnd, handleLayout]);

  // Remounts the list. `scrollToIndex` is undone by FlashList's own scrolling just after a mount or
  // after rows were prepended, which is when a row is most often shown.
  const showRow = useCallback(
    (rowKey: string) => {
      changeIsAtEnd(false);
      previousScrollRef.current = { offset: 0, contentHeight: 0 };
      setAnchor(({ listKey }) => ({ rowKey, listKey: listKey + 1 }));
    },
    [changeIsAtEnd],
  );

  return {
    listRef,
    anchor,
    isAtEnd,
    isAtEndRef,
    handleLayout,
    handleScroll,
    detectEnd,
    scrollToEnd,
    showRow,
  };
}

export type ThreadScroll = ReturnType<typeof useThreadScroll>;
