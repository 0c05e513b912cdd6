import { View } from 'react-native';
import { formatRecentTime } from '../../../domain/timeText';
import { AppText, Button } from '../../components/ui';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors/device';
import { selectIsInboxLoaded } from '../../store/selectors/inbox';
import { createThemedStyles } from '../../theme';
import { refreshInbox } from '../../usecases/refreshInbox';

export function RefreshFooter() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isLoaded = useAppSelector(selectIsInboxLoaded);
  const lastSyncedAt = useAppSelector(state => state.connection.lastSyncedAt);
  const { runRequest, isBusy } = useRequest();

  return (
    <View style={styles.footer}>
      {isLoaded && lastSyncedAt !== null && (
        <AppText variant="caption" color="faint">
          Updated {formatRecentTime(lastSyncedAt, today)}
        </AppText>
      )}
      <Button
        label="Refresh"
        icon="refresh"
        variant="text"
        isBusy={isBusy}
        onPress={() => runRequest(() => dispatch(refreshInbox()))}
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
