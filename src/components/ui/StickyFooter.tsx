import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { useBottomInset } from './useBottomInset';

interface StickyFooterProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bar at the bottom of a `Screen`. It extends under the home indicator. */
export function StickyFooter({ style, children }: StickyFooterProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
