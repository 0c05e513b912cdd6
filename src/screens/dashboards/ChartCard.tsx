import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { createThemedStyles } from '../../theme';

interface ChartCardProps {
  title: string;
  trailing?: ReactNode;
  renderChart(width: number): ReactNode;
}

export function ChartCard({ title, trailing, renderChart }: ChartCardProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="smallStrong">
          {title}
        </AppText>
        {trailing}
      </View>
      <View
        testID="chart"
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && renderChart(width)}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { minHeight: 100 },
}));
