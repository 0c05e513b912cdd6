import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { ItemSheets, type ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { StateBadge } from '../../components/StateBadge';
import { CardListSkeleton, Screen, StackHeader } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import type { StackScreenProps } from '../../navigation/routes';
import { selectItem } from '../../store/selectors/items';
import { createThemedStyles } from '../../theme';
import { ChatThread } from '../chat/ChatThread';
import { ItemTimeTab } from '../time/ItemTimeTab';
import { ItemActionBar } from './ItemActionBar';
import { ItemTabs } from './ItemTabs';

export function ItemScreen({ navigation, route }: StackScreenProps<'Item'>) {
  const styles = useStyles();
  const { itemId, tab = 'comment' } = route.params;
  const item = useAppSelector(state => selectItem(state, itemId));
  const [sheetRequest, setSheetRequest] = useState<ItemSheetRequest | null>(null);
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
      footer={
        tab !== 'chat' && (
          <ItemActionBar item={item} onOpenSheet={kind => setSheetRequest({ kind, itemId })} />
        )
      }
    >
      <ItemTabs
        itemId={itemId}
        tab={tab}
        onChange={nextTab => navigation.setParams({ tab: nextTab })}
      />
      {tab === 'chat' && <ChatThread item={item} />}
      {tab === 'time' && (
        <ScrollView>
          <View style={styles.panel}>
            <ItemTimeTab item={item} />
          </View>
        </ScrollView>
      )}
      <ItemSheets request={sheetRequest} onClose={() => setSheetRequest(null)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ panel: { padding: spacing.lg } }));
