import { ITEM_TABS, type ItemTab } from '../../../domain/itemTabs';
import { Tabs } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnreadChat } from '../../store/selectors/unreadChat';

const TAB_LABELS: Record<ItemTab, string> = {
  comment: 'Comments',
  status: 'Status Comments',
  time: 'Time',
  chat: 'Chat',
};

interface ItemTabsProps {
  itemId: string;
  tab: ItemTab;
  onChange(tab: ItemTab): void;
}

export function ItemTabs({ itemId, tab, onChange }: ItemTabsProps) {
  const unreadLabel = useAppSelector(state => selectUnreadChat(state, itemId)?.label);
  const options = ITEM_TABS.map(value => {
    const label = TAB_LABELS[value];
    return value === 'chat' && tab !== 'chat' && unreadLabel
      ? { value, label, badge: unreadLabel, accessibilityLabel: `${label}, ${unreadLabel} unread` }
      : { value, label };
  });
  return <Tabs label="Item sections" options={options} value={tab} onChange={onChange} />;
}
