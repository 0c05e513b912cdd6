import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 260;

/** Whether the text is so large that two texts no longer fit side by side. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
