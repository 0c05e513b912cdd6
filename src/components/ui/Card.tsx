import { View, type ViewProps } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  variant?: 'filled' | 'outlined' | 'raised';
  stripe?: Tone;
  stripeEdge?: 'left' | 'top';
  onPress?(): void;
  onLongPress?(): void;
}

export function Card({
  variant = 'filled',
  stripe,
  stripeEdge = 'left',
  onPress,
  onLongPress,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const { sizes, tones } = useAppTheme();
  const stripeStyle =
    stripe &&
    (stripeEdge === 'left'
      ? { borderLeftWidth: sizes.stripe, borderLeftColor: tones[stripe].accent }
      : { borderTopWidth: sizes.stripe, borderTopColor: tones[stripe].accent });
  const cardStyle = [styles.card, styles[variant], stripeStyle, style];

  if (!onPress && !onLongPress) {
    return <View {...viewProps} style={cardStyle} />;
  }
  return (
    <Touchable
      {...viewProps}
      feedback="highlight"
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
  filled: { backgroundColor: colors.card, boxShadow: shadows.card },
  outlined: { backgroundColor: colors.page },
  raised: { backgroundColor: colors.raised, boxShadow: shadows.raised },
}));
