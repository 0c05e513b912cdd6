import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  /** A `StickyFooter`. It stays above the keyboard. */
  footer?: ReactNode;
  /** Puts `children` in a padded scroll view. Otherwise they fill the screen with no padding. */
  isScrollable?: boolean;
  /** Whether a tab bar or a `StickyFooter` already covers the bottom safe area. */
  hasBottomBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of a screen. Its keyboard avoidance assumes that it starts at the top of the window. */
export function Screen({
  header,
  footer,
  isScrollable,
  hasBottomBar = Boolean(footer),
  refreshControl,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomBar ? 0 : bottomInset,
  };

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.column, safeAreaStyle]}>
        {header}
        {isScrollable ? (
          <FormScrollView
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, contentStyle]}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
