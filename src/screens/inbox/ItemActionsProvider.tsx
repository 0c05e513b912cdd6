import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type PropsWithChildren } from 'react';
import type { Swipeable } from 'react-native-gesture-handler';
import { useStore } from 'react-redux';
import { ItemSheets, type ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { toastShown } from '../../store/slices/toast';
import { setPinned } from '../../usecases/setPinned';
import { isSheetAction, ItemActionsContext, type ItemActions } from './itemActions';
import { ItemMenu } from './ItemMenu';

/** Owns the menu and the sheets of every row. Its value is stable, so opening one renders no row. */
export function ItemActionsProvider({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const swipedRowRef = useRef<Swipeable | null>(null);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const [sheetRequest, setSheetRequest] = useState<ItemSheetRequest | null>(null);

  const setSwipedRow = useCallback((row: Swipeable | null) => {
    if (swipedRowRef.current !== row) {
      swipedRowRef.current?.close();
    }
    swipedRowRef.current = row;
  }, []);

  const actions = useMemo<ItemActions>(
    () => ({
      openItem(item) {
        setSwipedRow(null);
        navigation.navigate('Item', { itemId: item.id });
      },
      openMenu(item) {
        setSwipedRow(null);
        setMenuItemId(item.id);
      },
      runAction(item, action) {
        if (!isSheetAction(action)) {
          dispatch(setPinned(item, action === 'pin'));
          return;
        }
        const blocker = selectItemActionBlocker(store.getState(), item.id, action);
        if (blocker) {
          dispatch(toastShown({ message: blocker }));
        } else {
          setSheetRequest({ kind: action, itemId: item.id });
        }
      },
      setSwipedRow,
    }),
    [dispatch, navigation, setSwipedRow, store],
  );

  return (
    <ItemActionsContext value={actions}>
      {children}
      <ItemMenu itemId={menuItemId} onClose={() => setMenuItemId(null)} />
      <ItemSheets request={sheetRequest} onClose={() => setSheetRequest(null)} />
    </ItemActionsContext>
  );
}
