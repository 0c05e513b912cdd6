import { View } from 'react-native';
import { formatDay, type CalendarDay } from '../../../../domain/calendar';
import { formatHours } from '../../../../domain/hours';
import { formatCount } from '../../../../domain/text';
import { createThemedStyles } from '../../../theme';
import { AppText, Touchable } from '../../ui';

/** Seven days share one row at any width, so their text shrinks instead of wrapping. */
const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

/** The most characters that fit a day on a 320 px screen. A longer total drops its unit. */
const MAX_TOTAL_LENGTH = 6;

function formatDayTotal(hours: number): string {
  const text = formatHours(hours);
  return text.length > MAX_TOTAL_LENGTH ? String(hours) : text;
}

interface DayOptionProps {
  day: CalendarDay;
  loggedHours: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function DayOption({ day, loggedHours, isSelected, isDisabled, onPress }: DayOptionProps) {
  const styles = useStyles();
  const textProps = { ...FITTED_TEXT_PROPS, color: isSelected ? 'onTone' : 'text' } as const;
  return (
    <Touchable
      role="radio"
      aria-label={`${formatDay(day, 'dddd D MMMM')}, ${formatCount(loggedHours, 'hour')} logged`}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, isSelected && styles.selected]}>
        <AppText {...textProps} variant="meta">
          {formatDay(day, 'ddd')}
        </AppText>
        <AppText {...textProps} variant="cardTitle">
          {formatDay(day, 'D')}
        </AppText>
        <AppText {...textProps} variant="tiny">
          {loggedHours > 0 ? formatDayTotal(loggedHours) : '–'}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, tones }) => ({
  // The gap between days is part of their touch targets.
  target: { flex: 1, paddingHorizontal: spacing.xs / 2 },
  day: {
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.brand.text, backgroundColor: tones.brand.text },
}));
