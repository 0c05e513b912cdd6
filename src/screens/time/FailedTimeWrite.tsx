import { FailedWrite } from '../../components/FailedWrite';
import type { ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { useAppDispatch } from '../../hooks/useStore';
import type { TimeOutboxEntry } from '../../store/selectors/timeEntries';
import { writeDiscarded } from '../../store/slices/outbox';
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

export function FailedTimeWrite({ entry, onRequestSheet }: FailedTimeWriteProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isRefused = entry.status === 'refused';

  return (
    <FailedWrite
      entry={entry}
      title={isRefused ? REFUSAL_TITLES[entry.write.kind] : 'Not sent'}
      canRetry={!isRefused}
      onEdit={() => onRequestSheet({ kind: 'redoTime', outboxEntryId: entry.id })}
      onDiscard={() => dispatch(writeDiscarded(entry.id))}
      style={styles.container}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { marginHorizontal: spacing.md },
}));
