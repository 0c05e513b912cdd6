import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ContentColor } from './useContentColor';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It should also say what `count` means. */
  label: string;
  onPress(): void;
  variant?: 'round' | 'plain' | 'filled';
  color?: ContentColor;
  count?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  color = variant === 'filled' ? 'onTone' : 'text',
  count = 0,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={variant === 'plain' && color === 'text' ? 26 : 22} color={color} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, tones }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  round: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  filled: { backgroundColor: tones.brand.text },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
