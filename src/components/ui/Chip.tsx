import { useContext } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { RevealChipContext } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { idle: 'secondary', selected: 'onTone', removable: 'brand' } as const;

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Shows a cross, and names the chip "Remove <label>". `onPress` removes it. */
  isRemovable?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected,
  isRemovable,
  isDisabled,
  icon,
  role = isSelected === undefined ? 'button' : 'radio',
}: ChipProps) {
  const styles = useStyles();
  const revealChip = useContext(RevealChipContext);
  const selectionState = isSelected ? 'selected' : 'idle';
  const appearance = isRemovable ? 'removable' : selectionState;
  const color = CONTENT_COLORS[appearance];

  return (
    <Touchable
      role={role}
      aria-label={isRemovable ? `Remove ${label}` : undefined}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      onLayout={({ nativeEvent }) => isSelected && revealChip(nativeEvent.layout)}
      style={styles.target}
    >
      <View style={[styles.chip, styles[appearance]]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="captionMedium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {isRemovable && <Icon name="close" size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing, tones }) => ({
  target: { justifyContent: 'center', maxWidth: 280 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  idle: { borderColor: colors.line },
  selected: { borderColor: tones.brand.text, backgroundColor: tones.brand.text },
  removable: { borderColor: tones.brand.tint, backgroundColor: tones.brand.tint },
  label: { flexShrink: 1 },
}));
