import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, useReducedMotion } from '../../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';
import type { SelectOption } from './types';
import { useIsStackedLayout } from './useIsStackedLayout';

/** How much of the previous tab stays in view beside the selected one. */
const SCROLL_MARGIN = 48;

export interface TabOption<Value extends string> extends SelectOption<Value> {
  badge?: number | string;
  /** Replaces the accessible name, to say what `badge` counts. */
  accessibilityLabel?: string;
}

interface TabsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly TabOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Underlined tabs. They scroll when their labels do not fit. */
export function Tabs<Value extends string>({ label, options, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isStacked = useIsStackedLayout();
  const windowWidth = useWindowDimensions().width;
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedOffset - SCROLL_MARGIN, 0),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      alwaysBounceHorizontal={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" aria-label={label} style={[styles.list, isStacked && styles.spacedList]}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.accessibilityLabel}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetsByValue(offsets => ({ ...offsets, [option.value]: layout.x }))
              }
              style={styles.tab}
            >
              <View style={[styles.tabContent, isSelected && styles.selectedContent]}>
                <AppText
                  variant="smallMedium"
                  color={isSelected ? 'brand' : 'faint'}
                  maxFontSizeMultiplier={1.4}
                >
                  {option.label}
                </AppText>
                <CountBadge count={option.badge ?? 0} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing, tones }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  scrollContent: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
  spacedList: { gap: spacing.md },
  tab: { flexGrow: 1, alignItems: 'center' },
  tabContent: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedContent: { borderBottomColor: tones.brand.text },
}));
