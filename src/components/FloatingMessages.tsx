import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, DarkThemeScope } from '../theme';
import { MessageDockContext } from './MessageDock';

/** Clears the tab bar, an item's action bar and a form's button. */
const BOTTOM_BAR_CLEARANCE = 72;

function MessageStack({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const styles = useStyles();
  return (
    <View style={[styles.stack, style]}>
      <DarkThemeScope>{children}</DarkThemeScope>
    </View>
  );
}

/** The layer above every screen that holds the alert banner and the toast, unless they are docked. */
export function FloatingMessages({ children }: PropsWithChildren) {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;
  const { isDocked, setMessages } = useContext(MessageDockContext);
  useEffect(() => setMessages(children), [children, setMessages]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      {!isDocked && <MessageStack style={{ marginBottom }}>{children}</MessageStack>}
    </KeyboardAvoidingView>
  );
}

/** While its screen is focused, the banner and the toast are laid out here and so cover nothing. */
export function DockedMessages() {
  const { messages, addToDockCount } = useContext(MessageDockContext);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    addToDockCount(1);
    return () => addToDockCount(-1);
  }, [addToDockCount, isFocused]);

  return isFocused && <MessageStack>{messages}</MessageStack>;
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  layer: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stack: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
}));
