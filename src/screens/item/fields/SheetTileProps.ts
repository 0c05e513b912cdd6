import type { StyleProp, ViewStyle } from 'react-native';
import type { ItemEdit } from '../../../../domain/itemEdits';
import type { WorkItem } from '../../../../domain/models';

/** The props of a tile whose value is edited in a sheet. */
export interface SheetTileProps {
  item: WorkItem;
  isDisabled: boolean;
  onOpen(): void;
  /** Called only with a value that differs from the item's. */
  onEdit(edit: ItemEdit): void;
  style: StyleProp<ViewStyle>;
}
