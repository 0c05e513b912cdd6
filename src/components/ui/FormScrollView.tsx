import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const FIELD_MARGIN = 12;

/** Null while the keyboard is hidden. The function changes with the height of the viewport. */
const RevealFieldContext = createContext<((field: View) => void) | null>(null);

interface FormScrollViewProps extends ScrollViewProps {
  /** Applied while the content is taller than the viewport. */
  overflowStyle?: ViewStyle;
}

/**
 * A scroll view that keeps its focused field above the keyboard. iOS does not do so for a multiline
 * input, and neither platform does for the error under an input.
 */
export function FormScrollView({
  style,
  overflowStyle,
  children,
  ...scrollViewProps
}: FormScrollViewProps) {
  const isMotionReduced = useReducedMotion();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;

  const revealField = useCallback(
    (field: View) => {
      const nativeScrollView = scrollViewRef.current?.getNativeScrollRef();
      if (!nativeScrollView) {
        return;
      }
      // `measureLayout` ignores the scroll offset, so `top` is a position in the content.
      field.measureLayout(nativeScrollView, (_left, top, _width, height) => {
        const minOffset = top + height + FIELD_MARGIN - viewportHeight;
        if (offsetRef.current < minOffset) {
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: !isMotionReduced });
        }
      });
    },
    [isMotionReduced, viewportHeight],
  );

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[style, isOverflowing && overflowStyle]}
    >
      <RevealFieldContext value={isKeyboardVisible ? revealField : null}>
        {children}
      </RevealFieldContext>
    </ScrollView>
  );
}

/** Returns props for a field's root view, which a `FormScrollView` then reveals while `isFocused`. */
export function useRevealedField(isFocused: boolean) {
  const revealField = useContext(RevealFieldContext);
  const ref = useRef<View>(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused && ref.current) {
      revealField?.(ref.current);
    }
  }, [height, isFocused, revealField]);

  return {
    ref,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height),
  };
}
