import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'text' | 'danger';
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = variant === 'danger' ? 'red' : 'brand',
  icon,
  isCompact = variant === 'text',
  isBusy,
  isDisabled,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const isFilled = variant === 'primary' || variant === 'danger';
  const contentColor = isFilled ? 'onTone' : tone;

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        isFilled ? { backgroundColor: tones[tone].text } : styles[variant],
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && <Spinner color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText
        variant={isCompact ? 'smallStrong' : 'cardTitle'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control },
  secondary: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  text: { paddingHorizontal: spacing.md },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
}));
