import { noop } from 'es-toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../theme';

const FIELD_MARGIN = 12;

/** The function changes with the height of the viewport. */
const RevealFieldContext = createContext<(field: View) => void>(noop);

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
  contentContainerStyle,
  children,
  ...scrollViewProps
}: FormScrollViewProps) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;

  const revealField = useCallback(
    (field: View) => {
      if (!contentRef.current) {
        return;
      }
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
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
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

/** Returns props for a field's root view, which a `FormScrollView` reveals while `isActive`. */
export function useRevealedField(isActive: boolean) {
  const revealField = useContext(RevealFieldContext);
  const ref = useRef<View>(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isActive && ref.current) {
      revealField(ref.current);
    }
  }, [height, isActive, revealField]);

  return {
    ref,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height),
  };
}

/** Content that unfolds on a press. A `FormScrollView` scrolls to it when it appears or grows. */
export function RevealedView({ children }: PropsWithChildren) {
  return <View {...useRevealedField(true)}>{children}</View>;
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
