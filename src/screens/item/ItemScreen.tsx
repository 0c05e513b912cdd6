import { ConnectionStrip } from '../../components/ConnectionStrip';
import { StateBadge } from '../../components/StateBadge';
import { CardListSkeleton, Screen, StackHeader } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import type { StackScreenProps } from '../../navigation/routes';
import { selectItem } from '../../store/selectors/items';
import { ChatThread } from '../chat/ChatThread';
import { ItemTabs } from './ItemTabs';

export function ItemScreen({ navigation, route }: StackScreenProps<'Item'>) {
  const { itemId, tab = 'comment' } = route.params;
  const item = useAppSelector(state => selectItem(state, itemId));
  useWatch({ name: 'item', itemId });
  useWatch(item ? { name: 'projectUsers', projectId: item.projectId } : null);

  if (!item) {
    return (
      <Screen header={<StackHeader onBack={navigation.goBack} />}>
        <CardListSkeleton />
      </Screen>
    );
  }
  return (
    <Screen
      hasBottomBar
      header={
        <>
          <StackHeader
            title={item.key}
            subtitle={item.title}
            onBack={navigation.goBack}
            trailing={<StateBadge item={item} />}
          />
          <ConnectionStrip />
        </>
      }
    >
      <ItemTabs
        itemId={itemId}
        tab={tab}
        onChange={nextTab => navigation.setParams({ tab: nextTab })}
      />
      {tab === 'chat' && <ChatThread item={item} />}
    </Screen>
  );
}
