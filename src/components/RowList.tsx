import type { ListRenderItem } from '@shopify/flash-list';
import { AppList } from './AppList';
import { VIEWPORT_DRAW_BATCH } from './listProps';
import { Divider } from './ui';

/** A changed search or filter must show the start of its result. */
const NO_SCROLL_ANCHORING = { disabled: true };

const getId = ({ id }: { id: string }) => id;

interface RowListProps<Row> {
  rows: Row[];
  /** Memoize it: a new function renders every row again. */
  renderRow: ListRenderItem<Row>;
  onEndReached?(): void;
}

function RowSeparator() {
  return <Divider />;
}

export function RowList<Row extends { id: string }>({
  rows,
  renderRow,
  onEndReached,
}: RowListProps<Row>) {
  return (
    <AppList
      data={rows}
      renderItem={renderRow}
      onEndReached={onEndReached}
      overrideProps={VIEWPORT_DRAW_BATCH}
      keyExtractor={getId}
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
    />
  );
}
