import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { isGroupHeader } from '../../../domain/inbox/rows';
import type { WorkItem } from '../../../domain/models';
import { ItemCard } from '../../components/ItemCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { NavigateProps } from '../../navigation/routes';
import { selectShownInboxRows } from '../../store/selectors/launchSnapshot';
import { groupToggled } from '../../store/slices/inboxPrefs';
import { GroupHeaderRow } from './GroupHeaderRow';
import { useRowStyles } from './rowLayout';
import { takeVisibleRows } from './takeVisibleRows';

/** The screen's title, segments and chips, and the tab bar. */
const MIN_CONTROLS_HEIGHT = 220;

/** The top of the inbox in one layout pass. `AssignedList` replaces it, and adds the gestures. */
export function FirstRows({ onNavigate }: NavigateProps) {
  const rowStyles = useRowStyles();
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectShownInboxRows);
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const viewport = { width, height: height - insets.top - insets.bottom - MIN_CONTROLS_HEIGHT };
  const openItem = (item: WorkItem) => onNavigate({ name: 'Item', params: { itemId: item.id } });

  return (
    <View style={styles.viewport}>
      {takeVisibleRows(rows, viewport).map(row =>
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
