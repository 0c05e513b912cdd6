import { chunk } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { formatNumber } from '../../../domain/text';
import { AppText, Touchable } from '../../components/ui';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { estimateNumberWidth, getColumnCount, MAX_FONT_SCALE } from './chartLayout';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 42;
const BAR_WIDTH_RATIO = 0.52;
/** The tallest bar and the value above it. */
const PLOT_HEIGHT = 82;

export interface Column {
  id: string;
  label: string;
  value: number;
  tone: Tone;
  accessibilityLabel: string;
  onPress?(): void;
}

interface ColumnChartProps {
  columns: Column[];
  width: number;
  minLabelWidth: number;
}

/** A bar chart that wraps onto more rows, all on one scale, when its labels need the room. */
export function ColumnChart({ columns, width, minLabelWidth }: ColumnChartProps) {
  const styles = useStyles();
  const { colors, radii, tones } = useAppTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const values = columns.map(column => column.value);
  const textWidth = Math.max(minLabelWidth, ...values.map(formatNumber).map(estimateNumberWidth));
  const columnCount = getColumnCount(columns.length, width, textWidth * fontScale);
  const columnWidth = width / columnCount;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const maxValue = Math.max(1, ...values);
  const getBarHeight = (value: number) =>
    Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);

  return (
    <View style={styles.rows}>
      {chunk(columns, columnCount).map((rowColumns, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View aria-hidden style={[styles.bars, { left: (columnWidth - barWidth) / 2 }]}>
            <BarChart
              data={rowColumns.map(({ value, tone }) => ({
                value: getBarHeight(value),
                frontColor: value === 0 ? colors.line : tones[tone].accent,
              }))}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={PLOT_HEIGHT}
              barWidth={barWidth}
              spacing={columnWidth - barWidth}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={radii.badge}
              barBorderTopRightRadius={radii.badge}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={0}
              xAxisThickness={0}
              hideAxesAndRules
              disableScroll
              disablePress
            />
          </View>
          {rowColumns.map(column => (
            <ColumnOverlay
              key={column.id}
              column={column}
              width={columnWidth}
              barHeight={getBarHeight(column.value)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface ColumnOverlayProps {
  column: Column;
  width: number;
  barHeight: number;
}

/** The library's bars have no accessible name, and a short one is too small to press. */
function ColumnOverlay({ column, width, barHeight }: ColumnOverlayProps) {
  const styles = useStyles();
  const { label, value, accessibilityLabel, onPress } = column;
  const texts = (
    <>
      <View style={[styles.plot, { paddingBottom: barHeight + 2 }]}>
        {(value > 0 || onPress) && (
          <AppText variant="metaStrong" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatNumber(value)}
          </AppText>
        )}
      </View>
      <AppText
        variant="meta"
        color="faint"
        align="center"
        numberOfLines={3}
        style={styles.label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={{ width }}>
      {texts}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={{ width }}>
      {texts}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  bars: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: PLOT_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: 2 },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', marginBottom: spacing.xs },
}));
