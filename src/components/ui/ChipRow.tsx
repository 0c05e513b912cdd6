import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';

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

  if (isWrapping) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  padded: { paddingHorizontal: spacing.lg },
}));
