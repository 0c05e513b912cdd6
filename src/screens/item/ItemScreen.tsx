import { useCallback, useState } from 'react';
import type { ItemTab } from '../../../domain/itemTabs';
import { DeleteItemDialog } from '../../components/DeleteItemDialog';
import { DeniedItem } from '../../components/itemFallback/DeniedItem';
import { UncachedItem } from '../../components/itemFallback/UncachedItem';
import { ItemSheets, type ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import type { StackScreenProps } from '../../navigation/routes';
import { selectProject } from '../../store/selectors/directory';
import { selectItem, selectItemDenial } from '../../store/selectors/items';
import { CommentModals, type CommentRequest } from './comments/CommentModals';
import type { ActionBarSheet } from './ItemActionBar';
import { ItemDetail } from './ItemDetail';

/** Navigating to another item reuses the route, so the key resets all per-item state. */
export function ItemScreen(props: StackScreenProps<'Item'>) {
  return <ItemScreenContent key={props.route.params.itemId} {...props} />;
}

function ItemScreenContent({ navigation, route }: StackScreenProps<'Item'>) {
  const { itemId, tab } = route.params;
  useWatch({ name: 'item', itemId });
  const item = useAppSelector(state => selectItem(state, itemId));
  const project = useAppSelector(state => selectProject(state, item?.projectId));
  const denial = useAppSelector(state => selectItemDenial(state, itemId));

  // The modals outlive the cached item, so that a deletion does not take away typed text.
  const { retainedValue: lastItem } = useRetainedValue(item ?? null);
  const [sheetRequest, setSheetRequest] = useState<ItemSheetRequest | null>(null);
  const [commentRequest, setCommentRequest] = useState<CommentRequest | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  // Stable, so that opening or closing a modal does not render the item again.
  const changeTab = useCallback(
    (nextTab: ItemTab) => navigation.setParams({ tab: nextTab }),
    [navigation],
  );
  const openSheet = useCallback(
    (kind: ActionBarSheet) => setSheetRequest({ kind, itemId }),
    [itemId],
  );
  const requestDeletion = useCallback(() => setIsDeleting(true), []);

  const renderContent = () => {
    if (denial) {
      return (
        <DeniedItem
          itemId={itemId}
          itemKey={lastItem?.key}
          denial={denial}
          hasOpenModal={isDeleting || sheetRequest !== null || commentRequest !== null}
        />
      );
    }
    if (!item || !project) {
      return <UncachedItem itemKey={item?.key} />;
    }
    return (
      <ItemDetail
        item={item}
        project={project}
        chosenTab={tab}
        onChangeTab={changeTab}
        onOpenSheet={openSheet}
        onRequestCommentModal={setCommentRequest}
        onDelete={requestDeletion}
      />
    );
  };

  return (
    <>
      {renderContent()}
      <ItemSheets request={sheetRequest} onClose={() => setSheetRequest(null)} />
      {lastItem && (
        <CommentModals item={lastItem} request={commentRequest} onChange={setCommentRequest} />
      )}
      <DeleteItemDialog
        item={isDeleting ? lastItem : null}
        onClose={() => setIsDeleting(false)}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
