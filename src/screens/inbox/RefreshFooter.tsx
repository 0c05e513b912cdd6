import { View } from 'react-native';
import { formatRecentTime } from '../../../domain/timeText';
import { AppText, Button } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors/device';
import { createThemedStyles } from '../../theme';
import { useRefresh } from './useRefresh';

export function RefreshFooter() {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const lastSyncedAt = useAppSelector(state => state.connection.lastSyncedAt);
  const { isRefreshing, startRefresh } = useRefresh();

  return (
    <View style={styles.footer}>
      {lastSyncedAt !== null && (
        <AppText variant="caption" color="faint">
          Updated {formatRecentTime(lastSyncedAt, today)}
        </AppText>
      )}
      <Button
        label="Refresh"
        icon="refresh"
        variant="text"
        isBusy={isRefreshing}
        onPress={startRefresh}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
