import { shallowEqual } from 'react-redux';
import { ItemLabel } from '../../components/ItemLabel';
import { ActionSheet } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectItem } from '../../store/selectors/items';
import { selectIsPinned } from '../../store/selectors/pins';
import { ACTION_APPEARANCES, listItemActions, selectBlocker, useItemActions } from './itemActions';

interface ItemMenuProps {
  /** Null hides the menu. */
  itemId: string | null;
  onClose(): void;
}

export function ItemMenu({ itemId, onClose }: ItemMenuProps) {
  const { runAction } = useItemActions();
  const item = useAppSelector(state => (itemId === null ? undefined : selectItem(state, itemId)));
  const isPinned = useAppSelector(state => itemId !== null && selectIsPinned(state, itemId));
  const actions = listItemActions(isPinned);
  const blockers = useAppSelector(
    state => actions.map(action => item && selectBlocker(state, item.id, action)),
    shallowEqual,
  );

  return (
    <ActionSheet
      isVisible={item !== undefined}
      title="Item actions"
      subtitle={item && <ItemLabel itemKey={item.key} title={item.title} />}
      onClose={onClose}
      actions={actions.map((action, index) => ({
        label: ACTION_APPEARANCES[action].label,
        icon: ACTION_APPEARANCES[action].icon,
        disabledReason: blockers[index] ?? undefined,
        onPress: () => item && runAction(item, action),
      }))}
    />
  );
}
