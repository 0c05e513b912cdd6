import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  count?: number | string;
  /** Makes the header a button that folds its section. */
  onToggle?(): void;
  isFolded?: boolean;
  /** Shown at the end of a header that does not fold. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  count,
  onToggle,
  isFolded,
  trailing,
  style,
}: SectionHeaderProps) {
  const styles = useStyles();
  const heading = (
    <AppText
      role={onToggle ? undefined : 'heading'}
      variant="capitals"
      color="faint"
      numberOfLines={2}
      maxFontSizeMultiplier={1.5}
      style={styles.title}
    >
      {count === undefined ? title : `${title} · ${count}`}
    </AppText>
  );

  if (!onToggle) {
    return (
      <View style={[styles.header, style]}>
        {heading}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable aria-expanded={!isFolded} onPress={() => onToggle()} style={[styles.header, style]}>
      {heading}
      <Icon name={isFolded ? 'chevron-forward' : 'chevron-down'} size={16} color="faint" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
}));
