import { View } from 'react-native';
import { Button } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { OutboxEntry } from '../../store/outboxEntry';
import { selectIsOnline } from '../../store/selectors/device';
import { createThemedStyles } from '../../theme';
import { retryWrite } from '../../usecases/resendWrite';

export interface OutboxHandlers {
  onEdit(entry: OutboxEntry): void;
  onDiscard(entry: OutboxEntry): void;
}

interface OutboxActionsProps extends OutboxHandlers {
  entry: OutboxEntry;
  /** What Copy puts on the clipboard. */
  content: string;
}

/** A waiting entry may already be on the server, so only a refused one is edited or discarded. */
export function OutboxActions({ entry, content, onEdit, onDiscard }: OutboxActionsProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const isOnline = useAppSelector(selectIsOnline);
  const { status, failure, write } = entry;
  const isRefused = status === 'refused';
  const canResend = isRefused && failure?.reason !== 'notFound';
  const canEdit = canResend && ('body' in write || 'hours' in write);
  const canRetry = canResend || (status === 'postponed' && isOnline);

  return (
    <View style={styles.actions}>
      {isRefused && (
        <Button variant="text" tone="red" label="Discard" onPress={() => onDiscard(entry)} />
      )}
      {content !== '' && <Button variant="text" label="Copy" onPress={() => copyText(content)} />}
      {canEdit && <Button variant="text" label="Edit" onPress={() => onEdit(entry)} />}
      {canRetry && (
        <Button
          variant="text"
          label={failure?.reason === 'conflict' ? 'Apply mine' : 'Retry'}
          onPress={() => dispatch(retryWrite(entry))}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
    marginRight: -spacing.md,
  },
}));
