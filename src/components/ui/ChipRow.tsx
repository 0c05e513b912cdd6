import { noop } from 'es-toolkit';
import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

/** Scrolls the row so that the chip with this layout is in view. */
export const RevealChipContext = createContext<(layout: LayoutRectangle) => void>(noop);

interface ChipRowProps {
  /** The accessible name of the group. */
  label: string;
  icon?: IconName;
  /** Wraps onto more lines, with no side padding, instead of scrolling from edge to edge. */
  isWrapping?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, icon, isWrapping, children }: ChipRowProps) {
  const styles = useStyles();
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, isWrapping ? styles.wrapping : styles.padded]}
    >
      {icon && <Icon name={icon} size={18} color="faint" />}
      {children}
    </View>
  );

  return isWrapping ? chips : <ChipScrollView>{chips}</ChipScrollView>;
}

function ChipScrollView({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { sizes, spacing } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const rowWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const revealChip = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scrollViewRef.current?.scrollTo({
        x: Math.max(x + width + spacing.lg - rowWidth, 0),
        animated: false,
      }),
    [rowWidth, spacing],
  );

  return (
    <ScrollView
      // A new width lays the chips out again, which reveals the selected one.
      key={rowWidth}
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  padded: { paddingHorizontal: spacing.lg },
}));
