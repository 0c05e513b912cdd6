import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
