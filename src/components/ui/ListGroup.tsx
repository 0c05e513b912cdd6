import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';

interface ListGroupProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card of rows with a line between its direct children. */
export function ListGroup({ title, style, children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {!!title && <SectionHeader title={title} />}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(children, child => child && <View style={styles.row}>{child}</View>)}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  group: { gap: spacing.xs },
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  // The card clips the first row's line.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.line },
}));
