import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppDispatch } from '../hooks/useStore';
import type { OutboxEntry } from '../store/outboxEntry';
import { retryWrite } from '../usecases/resendWrite';
import { Button, Notice } from './ui';

interface FailedWriteProps {
  /** A postponed or refused entry. */
  entry: OutboxEntry;
  title: string;
  canRetry?: boolean;
  onEdit(): void;
  onDiscard(): void;
  style?: StyleProp<ViewStyle>;
}

/** Why a write failed, and what the user can do about it. */
export function FailedWrite({
  entry,
  title,
  canRetry = true,
  onEdit,
  onDiscard,
  style,
}: FailedWriteProps) {
  const dispatch = useAppDispatch();
  const isRefused = entry.status === 'refused';
  const canEdit = isRefused && ('body' in entry.write || 'hours' in entry.write);

  return (
    <View style={style}>
      <Notice
        kind={isRefused ? 'error' : 'warning'}
        title={title}
        message={entry.failure?.message}
      />
      <View style={styles.actions}>
        {isRefused && <Button variant="text" tone="red" label="Discard" onPress={onDiscard} />}
        {canEdit && <Button variant="text" label="Edit" onPress={onEdit} />}
        {canRetry && (
          <Button variant="text" label="Retry" onPress={() => dispatch(retryWrite(entry))} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
