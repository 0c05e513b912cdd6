import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  onBack(): void;
  trailing?: ReactNode;
  /** Content in place of the title, such as a `SearchField`. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, subtitle, onBack, trailing, children }: StackHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton variant="plain" icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.titles}>
        {!!title && (
          <AppText
            role="heading"
            variant="headerTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText variant="meta" color="faint" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  titles: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '50%',
  },
}));
