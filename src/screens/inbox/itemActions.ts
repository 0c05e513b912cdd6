import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';
import type { Swipeable } from 'react-native-gesture-handler';
import type { WorkItem } from '../../../domain/models';
import type { IconName } from '../../components/ui';
import type { RootState } from '../../store/rootReducer';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import type { Tone } from '../../theme';

export const SWIPE_SHEET_ACTIONS = ['logTime', 'route', 'reject'] as const;
const SHEET_ACTIONS = [...SWIPE_SHEET_ACTIONS, 'share'] as const;
type SheetAction = (typeof SHEET_ACTIONS)[number];
export type ItemAction = SheetAction | 'pin' | 'unpin';

export const ACTION_APPEARANCES: Record<ItemAction, { label: string; icon: IconName; tone: Tone }> =
  {
    pin: { label: 'Pin', icon: 'bookmark-outline', tone: 'brand' },
    unpin: { label: 'Unpin', icon: 'bookmark', tone: 'amber' },
    logTime: { label: 'Log time', icon: 'time-outline', tone: 'brand' },
    route: { label: 'Route', icon: 'arrow-redo-outline', tone: 'blue' },
    reject: { label: 'Reject', icon: 'arrow-undo-outline', tone: 'red' },
    share: { label: 'Share', icon: 'share-social-outline', tone: 'violet' },
  };

/** What the long-press menu and a screen reader offer. */
export function listItemActions(isPinned: boolean): ItemAction[] {
  return [isPinned ? 'unpin' : 'pin', ...SHEET_ACTIONS];
}

export function isSheetAction(action: ItemAction): action is SheetAction {
  return action !== 'pin' && action !== 'unpin';
}

/** Why `action` is disabled, or null. A refused pin is explained when it is tried. */
export function selectBlocker(state: RootState, itemId: string, action: ItemAction): string | null {
  return isSheetAction(action) ? selectItemActionBlocker(state, itemId, action) : null;
}

export interface ItemActions {
  openItem(item: WorkItem): void;
  openMenu(item: WorkItem): void;
  runAction(item: WorkItem, action: ItemAction): void;
  /** Closes the row that was swiped before, so at most one shows its actions. */
  setSwipedRow(row: Swipeable | null): void;
}

export const ItemActionsContext = createContext<ItemActions | null>(null);

export function useItemActions(): ItemActions {
  const actions = useContext(ItemActionsContext);
  invariant(actions, 'useItemActions requires an ItemActionsProvider ancestor');
  return actions;
}
