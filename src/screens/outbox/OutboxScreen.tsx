import { useState } from 'react';
import { getWriteTitle } from '../../../domain/queuedWriteText';
import { AppList } from '../../components/AppList';
import { ItemSheets, type ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import {
  ConfirmDialog,
  DoubleTapGuard,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { StackScreenProps } from '../../navigation/routes';
import type { OutboxEntry } from '../../store/outboxEntry';
import { selectIsOnline } from '../../store/selectors/device';
import { selectRefusedEntries, selectWaitingEntries } from '../../store/selectors/outbox';
import { writeDiscarded } from '../../store/slices/outbox';
import { createThemedStyles } from '../../theme';
import { EditTextSheet } from './EditTextSheet';
import { EmptyOutbox } from './EmptyOutbox';
import { OutboxCard } from './OutboxCard';

type OutboxRow = OutboxEntry | { title: string; count: number };

function buildSection(title: string, entries: OutboxEntry[]): OutboxRow[] {
  return entries.length > 0 ? [{ title, count: entries.length }, ...entries] : [];
}

export function OutboxScreen({ navigation }: StackScreenProps<'Outbox'>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const refusedEntries = useAppSelector(selectRefusedEntries);
  const waitingEntries = useAppSelector(selectWaitingEntries);
  const [entryToEdit, setEntryToEdit] = useState<OutboxEntry | null>(null);
  const [entryToDiscard, setEntryToDiscard] = useState<OutboxEntry | null>(null);
  const [sheetRequest, setSheetRequest] = useState<ItemSheetRequest | null>(null);
  const rows = [
    ...buildSection('Could not be sent', refusedEntries),
    ...buildSection('Waiting to send', waitingEntries),
  ];

  const editEntry = (entry: OutboxEntry) =>
    'hours' in entry.write
      ? setSheetRequest({ kind: 'redoTime', outboxEntryId: entry.id })
      : setEntryToEdit(entry);

  const confirmDiscard = () => {
    if (entryToDiscard) {
      dispatch(writeDiscarded(entryToDiscard.id));
    }
    setEntryToDiscard(null);
  };

  return (
    <Screen
      header={
        <StackHeader
          title="Outbox"
          subtitle={isOnline ? undefined : 'You are offline'}
          onBack={navigation.goBack}
        />
      }
    >
      {rows.length === 0 ? (
        <EmptyOutbox />
      ) : (
        <AppList
          data={rows}
          keyExtractor={row => ('write' in row ? row.id : row.title)}
          getItemType={row => ('write' in row ? 'entry' : 'header')}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item: row }) =>
            'write' in row ? (
              <OutboxCard entry={row} onEdit={editEntry} onDiscard={setEntryToDiscard} />
            ) : (
              <SectionHeader {...row} style={styles.sectionHeader} />
            )
          }
        />
      )}
      <DoubleTapGuard key={refusedEntries.length} />
      <EditTextSheet entry={entryToEdit} onClose={() => setEntryToEdit(null)} />
      <ItemSheets request={sheetRequest} onClose={() => setSheetRequest(null)} />
      <ConfirmDialog
        isVisible={entryToDiscard !== null}
        title={`Discard this ${entryToDiscard ? getWriteTitle(entryToDiscard.write).toLowerCase() : 'change'}?`}
        message="It was never sent, so this is the only copy."
        confirmLabel="Discard"
        cancelLabel="Keep"
        isDanger
        onConfirm={confirmDiscard}
        onCancel={() => setEntryToDiscard(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sectionHeader: { paddingBottom: spacing.sm },
}));
