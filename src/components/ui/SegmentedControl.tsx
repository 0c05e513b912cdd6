import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { SelectOption } from './types';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.label.includes(' ') && styles.wrappingSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="smallMedium"
                color={isSelected ? 'text' : 'faint'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control + THUMB_INSET,
    backgroundColor: colors.recessed,
  },
  segment: {
    flexGrow: 1,
    minWidth: '27%',
    padding: THUMB_INSET,
  },
  // Only a label of several words can wrap without breaking a word.
  wrappingSegment: { flexShrink: 1 },
  thumb: {
    flexGrow: 1,
    minHeight: sizes.touchTarget - 2 * THUMB_INSET,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  selectedThumb: { backgroundColor: colors.page, boxShadow: shadows.thumb },
}));
