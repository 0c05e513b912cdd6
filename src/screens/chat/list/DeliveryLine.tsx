import { View } from 'react-native';
import { AppText, Button, Icon } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useStore';
import type { OutboxEntry } from '../../../store/outboxEntry';
import {
  getDeliveryEntry,
  getDeliveryStatus,
  type DisplayedMessage,
} from '../../../store/selectors/chatMessages';
import { createThemedStyles } from '../../../theme';
import { retryWrite } from '../../../usecases/resendWrite';

function DeliveryFailure({ entry }: { entry: OutboxEntry }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const reason = entry.status === 'refused' ? entry.failure?.message : undefined;
  return (
    <View style={styles.line}>
      <Icon name="alert-circle" size={16} color="red" />
      <AppText role="alert" variant="metaMedium" color="red" style={styles.reason}>
        {reason ? `Not sent. ${reason}` : 'Not sent'}
      </AppText>
      <Button
        variant="text"
        label="Retry"
        onPress={() => dispatch(retryWrite(entry))}
        style={styles.retry}
      />
    </View>
  );
}

/** Sending, Sent or Not sent, under the user's own message. */
export function DeliveryLine({ message, time }: { message: DisplayedMessage; time: string }) {
  const styles = useStyles();
  const status = getDeliveryStatus(message);
  const entry = getDeliveryEntry(message);
  if (entry && status === 'notSent') {
    return <DeliveryFailure entry={entry} />;
  }

  const isSent = status === 'sent';
  return (
    <View
      accessible
      role="img"
      aria-label={isSent ? `Sent at ${time}` : 'Sending'}
      style={styles.line}
    >
      <AppText variant="meta" color="faint">
        {isSent ? time : 'Sending'}
      </AppText>
      <Icon name={isSent ? 'checkmark' : 'time-outline'} size={14} color="faint" />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '86%' },
  reason: { flexShrink: 1 },
  retry: { paddingHorizontal: spacing.xs },
}));
