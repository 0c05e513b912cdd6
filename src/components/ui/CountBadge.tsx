import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  /** A number, or formatted text such as "50+". Zero and empty text render nothing. */
  count: number | string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, tone = 'brand', style }: CountBadgeProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  if (!count) {
    return null;
  }

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].text }, style]}>
      <AppText variant="tinyStrong" color="onTone" maxFontSizeMultiplier={1.4}>
        {typeof count === 'number' && count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
}));
