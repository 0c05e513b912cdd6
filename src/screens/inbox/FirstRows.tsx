import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isGroupHeader, type InboxRow } from '../../../domain/inbox/rows';
import type { WorkItem } from '../../../domain/models';
import { ItemCard } from '../../components/ItemCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { NavigateProps } from '../../navigation/routes';
import { selectShownInboxRows } from '../../store/selectors/launchSnapshot';
import { groupToggled } from '../../store/slices/inboxPrefs';
import { GroupHeaderRow } from './GroupHeaderRow';
import { useRowStyles } from './rowLayout';

/** Lower bounds, so that the rows always fill the viewport. */
const MIN_HEADER_ROW_HEIGHT = 44;
const MIN_ITEM_ROW_HEIGHT = 104;
/** The screen's title, segments and chips, and the tab bar. */
const MIN_CONTROLS_HEIGHT = 210;

function takeVisibleRows(rows: InboxRow[], viewportHeight: number): InboxRow[] {
  const visibleRows: InboxRow[] = [];
  let offset = 0;
  for (const row of rows) {
    if (offset >= viewportHeight) {
      break;
    }
    visibleRows.push(row);
    offset += isGroupHeader(row) ? MIN_HEADER_ROW_HEIGHT : MIN_ITEM_ROW_HEIGHT;
  }
  return visibleRows;
}

/** The top of the inbox in one layout pass. `AssignedList` replaces it, and adds the gestures. */
export function FirstRows({ onNavigate }: NavigateProps) {
  const rowStyles = useRowStyles();
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectShownInboxRows);
  const viewportHeight = useWindowDimensions().height - MIN_CONTROLS_HEIGHT;
  const openItem = (item: WorkItem) => onNavigate({ name: 'Item', params: { itemId: item.id } });

  return (
    <View style={styles.viewport}>
      {takeVisibleRows(rows, viewportHeight).map(row =>
        isGroupHeader(row) ? (
          <GroupHeaderRow
            key={row.id}
            header={row}
            onToggle={() => dispatch(groupToggled(row.id))}
          />
        ) : (
          <View key={row.id} style={rowStyles.row}>
            <ItemCard item={row} onPress={openItem} />
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
