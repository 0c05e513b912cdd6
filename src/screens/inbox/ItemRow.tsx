import { noop } from 'es-toolkit';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import type { WorkItem } from '../../../domain/models';
import { ItemCard } from '../../components/ItemCard';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPinned } from '../../store/selectors/pins';
import { createThemedStyles } from '../../theme';
import {
  ACTION_APPEARANCES,
  listItemActions,
  SWIPE_SHEET_ACTIONS,
  useItemActions,
  type ItemAction,
} from './itemActions';
import { ROW_GAP, useRowStyles } from './rowLayout';
import { SwipeAction } from './SwipeAction';

const TILE_WIDTH = 68;
const TILE_GAP = 6;

/** A card that pins on a swipe to the right, and shows more actions on a swipe to the left. */
export const ItemRow = memo(function ItemRowView({ item }: { item: WorkItem }) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const { openItem, openMenu, runAction, setSwipedRow } = useItemActions();
  const isPinned = useAppSelector(state => selectIsPinned(state, item.id));
  const swipeableRef = useRef<Swipeable>(null);
  const [swipe, setSwipe] = useState<{ itemId: string; wasPinned: boolean } | null>(null);
  const isSwiped = swipe?.itemId === item.id;
  // The pin changes on release, and its tile keeps its label until the row has closed.
  const pinAction = (swipe?.wasPinned ?? isPinned) ? 'unpin' : 'pin';
  const actions = listItemActions(isPinned);

  // The list recycles rows, and an open swipe must not pass to the next item.
  useLayoutEffect(() => {
    if (swipe && !isSwiped) {
      swipeableRef.current?.reset();
      setSwipe(null);
    }
  }, [isSwiped, swipe]);

  const startSwipe = () => {
    setSwipe({ itemId: item.id, wasPinned: isPinned });
    setSwipedRow(swipeableRef.current);
  };

  const runSwipeAction = (action: ItemAction) => {
    swipeableRef.current?.close();
    runAction(item, action);
  };

  const runAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const action = actions.find(name => name === nativeEvent.actionName);
    if (action) {
      runAction(item, action);
    }
  };

  // Tiles mount when a drag starts. Their containers have fixed widths, which Swipeable measures.
  const renderTiles = (tileActions: readonly ItemAction[]) =>
    isSwiped &&
    tileActions.map(action => (
      <SwipeAction key={action} itemId={item.id} action={action} onPress={runSwipeAction} />
    ));

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={6}
      renderLeftActions={() => <View style={styles.leftTiles}>{renderTiles([pinAction])}</View>}
      renderRightActions={() => (
        <View style={styles.rightTiles}>{renderTiles(SWIPE_SHEET_ACTIONS)}</View>
      )}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableWillOpen={side => side === 'left' && runAction(item, pinAction)}
      onSwipeableOpen={(side, swipeable) => side === 'left' && swipeable.close()}
      onSwipeableClose={() => setSwipe(null)}
      childrenContainerStyle={rowStyles.row}
    >
      <ItemCard
        item={item}
        onPress={isSwiped ? noop : openItem}
        onLongPress={isSwiped ? noop : openMenu}
        accessibilityActions={actions.map(name => ({
          name,
          label: ACTION_APPEARANCES[name].label,
        }))}
        onAccessibilityAction={runAccessibilityAction}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ spacing }) => {
  const tiles = { flexDirection: 'row', gap: TILE_GAP, paddingBottom: ROW_GAP } as const;
  return {
    // The offsets align the tiles with the card's edges without adding to the swipe's distance.
    leftTiles: { ...tiles, left: spacing.lg, width: TILE_WIDTH + TILE_GAP, paddingRight: TILE_GAP },
    rightTiles: {
      ...tiles,
      right: spacing.lg,
      width: SWIPE_SHEET_ACTIONS.length * (TILE_WIDTH + TILE_GAP),
      paddingLeft: TILE_GAP,
    },
  };
});
