import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TEXT_VARIANTS = { field: 'input', pill: 'captionMedium', tile: 'bodyMedium' } as const;

export interface ChooserDisplayProps {
  label: string;
  /** The current value in words. */
  text: string;
  appearance?: keyof typeof TEXT_VARIANTS;
  icon?: IconName;
  isPlaceholder?: boolean;
  isFocused?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  /** Shown in place of `text`, such as a `Badge`. */
  children?: ReactNode;
}

/** The visible part of a closed chooser. The control around it handles touch and accessibility. */
export function ChooserDisplay({
  label,
  text,
  appearance = 'field',
  icon = 'chevron-down',
  isPlaceholder,
  isFocused,
  isInvalid,
  isDisabled,
  children,
}: ChooserDisplayProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        styles[appearance],
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {appearance === 'tile' && (
        <AppText variant="meta" color="faint">
          {label}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.value}>
          {children ?? (
            <AppText
              variant={TEXT_VARIANTS[appearance]}
              color={isPlaceholder ? 'faint' : 'text'}
              numberOfLines={appearance === 'pill' ? 1 : 2}
              maxFontSizeMultiplier={appearance === 'pill' ? 1.4 : undefined}
              style={styles.text}
            >
              {text}
            </AppText>
          )}
        </View>
        {!isDisabled && <Icon name={icon} size={16} color="faint" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing, tones }) => ({
  frame: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  field: {
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.recessed,
  },
  pill: { minHeight: sizes.chip, borderRadius: radii.pill },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 2,
    minHeight: 62,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  focused: { borderColor: tones.brand.text },
  invalid: { borderColor: tones.red.text },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.xs,
  },
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
