import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { RefAttributes } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** A layout event can arrive after `data` has shrunk, and FlashList throws for a removed `index`. */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const listContext = useFlashListContext();
  const handleLayout = (event: LayoutChangeEvent) => {
    if (listContext?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  };
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** The recycling list of every screen. */
export function AppList<Row>(props: FlashListProps<Row> & RefAttributes<FlashListRef<Row>>) {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
