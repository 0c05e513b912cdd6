import { View } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface StripProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  onPress?(): void;
}

/** An edge-to-edge status line under a header. */
export function Strip({ message, icon, tone = 'amber', onPress }: StripProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <AppText
        variant="captionMedium"
        color={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
    </>
  );

  return (
    <View role="status" aria-live="polite" style={{ backgroundColor: tones[tone].tint }}>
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
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
}));
