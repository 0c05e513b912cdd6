import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** `fade` suits controls. `highlight` suits rows and cards, and keeps them opaque. */
  feedback?: 'fade' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size touch target with press feedback. */
export function Touchable({
  feedback = 'fade',
  isDisabled,
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        pressed && styles[feedback],
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, opacity, sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  disabled: { opacity: opacity.disabled },
  fade: { opacity: opacity.pressed },
  highlight: { backgroundColor: colors.recessed },
}));
