import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The large header of a tab screen. */
export function TitleHeader({ title, subtitle, actions }: TitleHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="faint" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    maxWidth: '52%',
  },
}));
