import { RefreshControl } from 'react-native';
import { useRequest } from '../hooks/useRequest';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { useAppTheme } from '../theme';
import { Button } from './ui';

/** Pull to refresh, and a button that does the same. Both are busy only when the user asked. */
export function useManualRefresh(refresh: () => Promise<void>) {
  const { colors, tones } = useAppTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const { runRequest, isBusy } = useRequest();
  const startRefresh = () => runRequest(refresh);

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={startRefresh}
        tintColor={colors.faint}
        colors={[tones.brand.text]}
        progressBackgroundColor={colors.raised}
      />
    ),
    refreshButton: isOnline && (
      <Button
        label="Refresh"
        icon="refresh"
        variant="text"
        isBusy={isBusy}
        onPress={startRefresh}
      />
    ),
  };
}
