import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ItemTab } from '../../../domain/itemTabs';
import { createThemedStyles, useAppTheme, useReducedMotion } from '../../theme';

/** The tabs and the top of their panel. With less in view, choosing a tab scrolls to it. */
const MIN_VISIBLE_HEIGHT = 160;

interface ItemOverviewProps {
  summary: ReactNode;
  tabs: ReactNode;
  /** The tab that the user or a link chose, if any. */
  chosenTab: ItemTab | undefined;
  renderPanel(scrollToTabs: () => void): ReactNode;
}

/** One scroll view: the summary, tabs that stick to the top, and the selected tab's panel. */
export function ItemOverview({ summary, tabs, chosenTab, renderPanel }: ItemOverviewProps) {
  const styles = useStyles();
  const { sizes } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const isMeasured = viewportHeight > 0 && summaryHeight > 0;

  const scrollToTabs = () =>
    scrollViewRef.current?.scrollTo({ y: summaryHeight, animated: !isMotionReduced });

  const revealPanel = useEffectEvent(() => {
    const tabsTop = summaryHeight - scrollOffsetRef.current;
    if (tabsTop < 0 || tabsTop > viewportHeight - MIN_VISIBLE_HEIGHT) {
      scrollToTabs();
    }
  });
  useEffect(() => {
    if (chosenTab && isMeasured) {
      revealPanel();
    }
  }, [chosenTab, isMeasured]);

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
        {summary}
      </View>
      <View style={styles.tabs}>{tabs}</View>
      {/* Tall enough for the tabs to reach the top, which keeps the composer above the keyboard. */}
      <View style={[styles.panel, { minHeight: Math.max(viewportHeight - sizes.touchTarget, 0) }]}>
        {renderPanel(scrollToTabs)}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  tabs: { backgroundColor: colors.page },
  panel: { padding: spacing.lg, paddingTop: spacing.md },
}));
