import { ItemLabel } from '../../components/ItemLabel';
import { TextSpan } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { OutboxEntry } from '../../store/outboxEntry';
import { selectItem } from '../../store/selectors/items';

interface TimesheetItemLabelProps {
  itemId: string;
  /** Names an item that has been deleted since the entry was queued. */
  outboxEntry?: OutboxEntry;
}

export function TimesheetItemLabel({ itemId, outboxEntry }: TimesheetItemLabelProps) {
  const item = useAppSelector(state => selectItem(state, itemId));
  if (item) {
    return <ItemLabel itemKey={item.key} title={item.title} />;
  }
  return outboxEntry ? (
    <ItemLabel itemKey={outboxEntry.itemKey} title={outboxEntry.itemTitle} />
  ) : (
    <TextSpan color="faint">Loading item…</TextSpan>
  );
}
