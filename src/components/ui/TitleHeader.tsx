import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/**
 * The large header of a tab screen. In a narrow layout the subtitle takes the full width, and
 * `actions` wrap under the title when both do not fit.
 */
export function TitleHeader({ title, subtitle, actions }: TitleHeaderProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const subtitleLine = !!subtitle && (
    <AppText variant="caption" color="faint" maxFontSizeMultiplier={1.4}>
      {subtitle}
    </AppText>
  );

  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      <View style={[styles.row, isNarrow && styles.wrappingRow]}>
        <View style={isNarrow ? styles.narrowTitles : styles.titles}>
          <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {!isNarrow && subtitleLine}
        </View>
        <View style={[styles.actions, isNarrow && styles.narrowActions]}>{actions}</View>
      </View>
      {isNarrow && subtitleLine}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  narrowHeader: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  titles: { flex: 1 },
  narrowTitles: { justifyContent: 'center', minHeight: sizes.touchTarget },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '52%' },
  narrowActions: { maxWidth: '100%' },
}));
