import { range } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { formatDay } from '../../../domain/calendar';
import type { Dashboard } from '../../../domain/operations/queries';
import { formatNumber } from '../../../domain/text';
import { AppText, Icon } from '../../components/ui';
import { createThemedStyles, useAppTheme } from '../../theme';
import { ChartCard } from './ChartCard';
import { estimateNumberWidth, getAxisStep, MAX_FONT_SCALE } from './chartLayout';

const PLOT_HEIGHT = 70;
const SECTION_COUNT = 2;
const POINT_SIZE = 8;

type TrendProps = Pick<Dashboard, 'weeks'>;

export function TrendCard({ weeks }: TrendProps) {
  const styles = useStyles();
  return (
    <ChartCard
      title="Created vs closed"
      trailing={
        <View aria-hidden style={styles.legend}>
          <Icon name="ellipse" size={POINT_SIZE} color="blue" />
          <AppText variant="meta" color="blue" style={styles.firstLegendLabel}>
            Created
          </AppText>
          <Icon name="square" size={POINT_SIZE} color="brand" />
          <AppText variant="meta" color="brand">
            Closed
          </AppText>
        </View>
      }
      renderChart={width => <TrendChart weeks={weeks} width={width} />}
    />
  );
}

function TrendChart({ weeks, width }: TrendProps & { width: number }) {
  const styles = useStyles();
  const { colors, spacing, tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const maxCount = Math.max(...weeks.flatMap(week => [week.createdCount, week.closedCount]));
  const step = getAxisStep(maxCount, SECTION_COUNT);
  const axisLabels = range(SECTION_COUNT + 1).map(index => formatNumber(index * step));
  const axisWidth = Math.max(...axisLabels.map(estimateNumberWidth)) * fontScale + spacing.sm;
  const weekWidth = (width - axisWidth) / weeks.length;

  return (
    <>
      <View aria-hidden style={styles.plot}>
        <LineChart
          data={weeks.map(week => ({ value: week.createdCount }))}
          data2={weeks.map(week => ({ value: week.closedCount }))}
          color1={tones.blue.accent}
          color2={tones.brand.accent}
          thickness={2.5}
          dataPointsColor1={tones.blue.accent}
          dataPointsColor2={tones.brand.accent}
          dataPointsRadius1={POINT_SIZE / 2 + 1}
          dataPointsShape2="rectangular"
          dataPointsWidth2={POINT_SIZE}
          dataPointsHeight2={POINT_SIZE}
          width={width - axisWidth}
          height={PLOT_HEIGHT}
          spacing={weekWidth}
          initialSpacing={weekWidth / 2}
          endSpacing={0}
          maxValue={step * SECTION_COUNT}
          noOfSections={SECTION_COUNT}
          yAxisLabelTexts={axisLabels}
          yAxisLabelWidth={axisWidth}
          yAxisTextStyle={styles.axisLabel}
          yAxisThickness={0}
          yAxisExtraHeight={POINT_SIZE + 2}
          overflowBottom={POINT_SIZE}
          xAxisColor={colors.line}
          rulesColor={colors.line}
          rulesType="solid"
          disableScroll
        />
      </View>
      <View style={[styles.weeks, { marginLeft: axisWidth }]}>
        {weeks.map(({ firstDay, createdCount, closedCount }) => (
          <View
            key={firstDay}
            accessible
            role="img"
            aria-label={`Week of ${formatDay(firstDay, 'D MMMM')}: ${createdCount} created, ${closedCount} closed`}
            style={{ width: weekWidth }}
          >
            <AppText
              variant="meta"
              color="faint"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDay(firstDay, 'D MMM')}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  firstLegendLabel: { marginRight: spacing.xs },
  plot: {
    height: PLOT_HEIGHT + spacing.xl,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  axisLabel: { ...typography.meta, color: colors.faint },
  weeks: { flexDirection: 'row' },
}));
