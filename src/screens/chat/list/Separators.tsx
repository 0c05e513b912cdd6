import { memo } from 'react';
import { View } from 'react-native';
import type { CalendarDay } from '../../../../domain/calendar';
import { formatDayHeading } from '../../../../domain/timeText';
import { AppText } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectToday } from '../../../store/selectors/device';
import { createThemedStyles, useAppTheme } from '../../../theme';

export function LabelledSeparator({ label, tone }: { label: string; tone: 'neutral' | 'red' }) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const lineStyle = [styles.line, { backgroundColor: tones[tone].accent }];
  return (
    <View style={styles.separator}>
      <View style={lineStyle} />
      <AppText role="heading" variant="metaStrong" color={tone === 'red' ? 'red' : 'faint'}>
        {label}
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}

export const DaySeparator = memo(function DaySeparatorContent({ day }: { day: CalendarDay }) {
  const today = useAppSelector(selectToday);
  return <LabelledSeparator label={formatDayHeading(day, today)} tone="neutral" />;
});

const useStyles = createThemedStyles(({ opacity, spacing }) => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  line: { flex: 1, height: 1, opacity: opacity.disabled },
}));
