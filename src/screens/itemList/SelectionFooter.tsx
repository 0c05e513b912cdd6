import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import { DeleteItemDialog } from '../../components/DeleteItemDialog';
import { NEEDS_CONNECTION_TEXT, OfflineNotice } from '../../components/OfflineNotice';
import { Button, IconButton, StickyFooter } from '../../components/ui';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { createThemedStyles } from '../../theme';
import { ReassignSheet } from './ReassignSheet';
import type { ItemSelection } from './useItemSelection';

interface SelectionFooterProps {
  selection: ItemSelection;
  onItemsChanged(): void;
}

/** The actions on the selected items. It stays mounted without a selection, for its modals' exit. */
export function SelectionFooter({ selection, onItemsChanged }: SelectionFooterProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const reassignSheet = useSheet<{ projectId: string; items: WorkItem[] }>();
  const [itemToDelete, setItemToDelete] = useState<WorkItem | null>(null);
  const { isActive, selectedItems, endSelection } = selection;
  const [firstItem] = selectedItems;
  const canChangeOne = isOnline && selectedItems.length === 1;

  const editItem = ({ id }: WorkItem) => {
    endSelection();
    navigation.navigate('ItemForm', { itemId: id });
  };
  const finishChange = () => {
    endSelection();
    onItemsChanged();
  };

  return (
    <>
      {isActive && (
        <StickyFooter>
          <OfflineNotice message={NEEDS_CONNECTION_TEXT} />
          <View role="toolbar" aria-label="Selected items" style={styles.actions}>
            <IconButton
              icon="trash-outline"
              label="Delete"
              color="red"
              isDisabled={!canChangeOne}
              onPress={() => firstItem && setItemToDelete(firstItem)}
            />
            <IconButton
              icon="create-outline"
              label="Edit"
              isDisabled={!canChangeOne}
              onPress={() => firstItem && editItem(firstItem)}
            />
            <Button
              label="Reassign"
              isDisabled={!isOnline || !firstItem}
              style={styles.mainAction}
              onPress={() =>
                firstItem &&
                reassignSheet.openSheet({ projectId: firstItem.projectId, items: selectedItems })
              }
            />
          </View>
        </StickyFooter>
      )}
      {reassignSheet.subject && (
        <ReassignSheet
          {...reassignSheet.subject}
          {...reassignSheet.controls}
          onReassigned={finishChange}
          onOutdated={onItemsChanged}
        />
      )}
      <DeleteItemDialog
        item={itemToDelete}
        onClose={() => setItemToDelete(null)}
        onDeleted={finishChange}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainAction: { flex: 1 },
}));
