import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, DarkThemeScope } from '../theme';

/** Clears the tab bar, an item's action bar and the chat composer. */
const BOTTOM_BAR_CLEARANCE = 76;

/** The layer above every screen that holds the alert banner and the toast. */
export function FloatingMessages({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.stack, { marginBottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}>
        <DarkThemeScope>{children}</DarkThemeScope>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  layer: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stack: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
}));
