import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createKeyedStyle, createThemedStyles, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Badge = memo(function BadgeView({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const styles = useStyles();
  const tintStyle = useTintStyle(tone);
  return (
    <View style={[styles.badge, tintStyle, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText
        variant="metaStrong"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
});

const useTintStyle = createKeyedStyle(({ tones }, tone: Tone) => ({
  backgroundColor: tones[tone].tint,
}));

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
}));
