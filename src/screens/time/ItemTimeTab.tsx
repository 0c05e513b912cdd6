import { useState } from 'react';
import { View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import { PAGE_SIZE } from '../../../domain/page';
import { ItemSheets, type ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ShowEarlierButton } from '../../components/ShowEarlierButton';
import { AppText, Button, ListGroup } from '../../components/ui';
import { useProgressiveRows } from '../../hooks/useProgressiveRows';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { selectItemTimeRows, selectTimeEntryPage } from '../../store/selectors/timeEntries';
import { createThemedStyles } from '../../theme';
import { AuthorTimeRow } from './AuthorTimeRow';

/** Everyone's time on `item`. It has no scroll view of its own. */
export function ItemTimeTab({ item }: { item: WorkItem }) {
  const styles = useStyles();
  const [pageSize, setPageSize] = useState(PAGE_SIZE);
  const [sheetRequest, setSheetRequest] = useState<ItemSheetRequest | null>(null);
  useWatch({ name: 'timeEntries', itemId: item.id, pageSize });

  const page = useAppSelector(state => selectTimeEntryPage(state, item.id));
  const rows = useProgressiveRows(useAppSelector(state => selectItemTimeRows(state, item.id)));
  const blocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'logTime'));

  return (
    <View style={styles.tab}>
      <Button
        label="Log time"
        icon="add"
        variant="secondary"
        isDisabled={blocker !== null}
        onPress={() => setSheetRequest({ kind: 'logTime', itemId: item.id })}
      />
      {rows.length > 0 && (
        <ListGroup>
          {rows.map(row => (
            <AuthorTimeRow key={row.id} row={row} onRequestSheet={setSheetRequest} />
          ))}
        </ListGroup>
      )}
      {page && rows.length === 0 && (
        <AppText variant="small" color="faint" align="center" style={styles.empty}>
          No time has been logged on this item yet.
        </AppText>
      )}
      {!page && <ListPlaceholder listName="time entries" />}
      {page?.hasMore && (
        <ShowEarlierButton
          listName="entries"
          onPress={() => setPageSize(page.records.length + PAGE_SIZE)}
        />
      )}
      <ItemSheets request={sheetRequest} onClose={() => setSheetRequest(null)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tab: { gap: spacing.md },
  empty: { paddingVertical: spacing.lg },
}));
