import { View } from 'react-native';
import { AppText, Button, Spinner } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../store/selectors/device';
import { createThemedStyles } from '../../../theme';

interface HistoryHeaderProps {
  hasOlder: boolean;
  hasFailed: boolean;
  onRetry(): void;
}

function HistoryStatus({ hasFailed, onRetry }: Omit<HistoryHeaderProps, 'hasOlder'>) {
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return (
      <AppText variant="caption" color="faint" align="center" maxFontSizeMultiplier={1.3}>
        Earlier messages need a connection.
      </AppText>
    );
  }
  return hasFailed ? (
    <Button variant="text" icon="refresh" label="Retry earlier messages" onPress={onRetry} />
  ) : (
    <Spinner label="Loading earlier messages" color="faint" />
  );
}

/** Its height is the same in every state, so the rows below it never move. */
export function HistoryHeader({ hasOlder, ...statusProps }: HistoryHeaderProps) {
  const styles = useStyles();
  return <View style={styles.header}>{hasOlder && <HistoryStatus {...statusProps} />}</View>;
}

const useStyles = createThemedStyles(({ sizes }) => ({
  header: { height: sizes.control, alignItems: 'center', justifyContent: 'center' },
}));
