import { View } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface StripProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  /** For content below that has no top padding of its own. */
  hasGapBelow?: boolean;
  onPress?(): void;
}

/** An edge-to-edge status line under a header. */
export function Strip({ message, icon, tone = 'amber', hasGapBelow, onPress }: StripProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const isNarrow = useIsNarrowLayout();
  const content = (
    <>
      {!isNarrow && <Icon name={icon} size={18} color={tone} />}
      <AppText
        variant={isNarrow ? 'metaMedium' : 'captionMedium'}
        color={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
    </>
  );

  return (
    <View
      role="status"
      aria-live="polite"
      style={[{ backgroundColor: tones[tone].tint }, hasGapBelow && styles.gapBelow]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.strip}>
          {content}
          <Icon name="chevron-forward" size={16} color={tone} />
        </Touchable>
      ) : (
        <View style={styles.strip}>{content}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  gapBelow: { marginBottom: spacing.sm },
  message: { flex: 1 },
}));
