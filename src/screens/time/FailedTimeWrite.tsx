import { View } from 'react-native';
import type { ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { Button, Notice } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import type { TimeOutboxEntry } from '../../store/selectors/timeEntries';
import { writeDiscarded, writeRetried } from '../../store/slices/outbox';
import { createThemedStyles } from '../../theme';

const REFUSAL_TITLES = {
  logTime: 'Not logged',
  updateTimeEntry: 'Change not saved',
  deleteTimeEntry: 'Not deleted',
};

interface FailedTimeWriteProps {
  entry: TimeOutboxEntry;
  onRequestSheet(request: ItemSheetRequest): void;
}

/** Why a postponed or refused write failed, and what the user can do about it. */
export function FailedTimeWrite({ entry, onRequestSheet }: FailedTimeWriteProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id, status, write, failure } = entry;

  if (status !== 'refused') {
    return (
      <Notice
        kind="warning"
        title="Not sent"
        message={failure?.message}
        action={{ label: 'Retry', onPress: () => dispatch(writeRetried(id)) }}
        style={[styles.container, styles.postponed]}
      />
    );
  }
  return (
    <View style={styles.container}>
      <Notice kind="error" title={REFUSAL_TITLES[write.kind]} message={failure?.message} />
      <View style={styles.actions}>
        <Button
          label="Discard"
          variant="text"
          tone="red"
          onPress={() => dispatch(writeDiscarded(id))}
        />
        {write.kind !== 'deleteTimeEntry' && (
          <Button
            label="Edit"
            variant="text"
            onPress={() => onRequestSheet({ kind: 'redoTime', outboxEntryId: id })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { marginHorizontal: spacing.md },
  postponed: { marginBottom: spacing.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
}));
