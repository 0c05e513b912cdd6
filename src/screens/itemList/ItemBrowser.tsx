import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import type { WorkItem } from '../../../domain/models';
import type { ItemFilter } from '../../../domain/operations/queries';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Button, CardListSkeleton, IconButton, Screen, StackHeader } from '../../components/ui';
import { useItemList } from '../../hooks/useItemList';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import { selectCanManageItems } from '../../store/selectors/itemList';
import { selectCurrentResultItems } from '../../store/selectors/search';
import { FilterBar } from './FilterBar';
import { hasConditions } from './itemFilters';
import { ItemResults } from './ItemResults';
import { NoItems } from './NoItems';
import { SelectionFooter } from './SelectionFooter';
import { useItemSelection } from './useItemSelection';
import { useSweepPolling } from './useSweepPolling';

const NO_ITEMS: WorkItem[] = [];

interface ItemBrowserProps {
  title: string;
  subtitle?: string;
  initialFilter: ItemFilter;
  headerActions?: ReactNode;
  /** Shown above the filters. */
  notice?: ReactNode;
}

/** A screen of the items of one project, or for an admin of every project. */
export function ItemBrowser({
  title,
  subtitle,
  initialFilter,
  headerActions,
  notice,
}: ItemBrowserProps) {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(initialFilter);
  const { projectId } = filter;
  useWatch(projectId === null ? { name: 'members' } : { name: 'projectUsers', projectId });

  const query = useItemList(filter);
  useSweepPolling(query);
  const { list, failure, refreshList } = query;
  const items = useAppSelector(state => selectCurrentResultItems(state, list?.items ?? NO_ITEMS));
  const lacksMembers = useAppSelector(
    state => projectId === null && state.directory.memberPages.all?.hasMore === true,
  );
  useWatch(lacksMembers ? { name: 'users', userIds: items.map(item => item.assigneeId) } : null);
  const canManage = useAppSelector(
    state => projectId === null || selectCanManageItems(state, projectId),
  );
  const selection = useItemSelection(items);
  const isSelecting = canManage && selection.isActive;
  // Android's back button ends the selection before it leaves the screen.
  usePreventRemove(isSelecting, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? selection.endSelection() : navigation.dispatch(action),
  );

  const createItem = () => navigation.navigate('ItemForm', { projectId: projectId ?? undefined });
  const { endSelection } = selection;
  const changeFilter = useCallback(
    (nextFilter: ItemFilter) => {
      endSelection();
      setFilter(nextFilter);
    },
    [endSelection],
  );

  const header = isSelecting ? (
    <StackHeader
      title={`${selection.selectedItems.length} selected`}
      onBack={endSelection}
      trailing={<Button label="Cancel" variant="text" isCompact onPress={endSelection} />}
    />
  ) : (
    <StackHeader
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      trailing={
        <>
          {canManage && (
            <IconButton variant="plain" icon="add" label="New item" onPress={createItem} />
          )}
          {headerActions}
        </>
      }
    />
  );

  return (
    <Screen
      header={
        <>
          {header}
          <ConnectionStrip />
        </>
      }
      hasBottomBar={isSelecting}
      footer={canManage && <SelectionFooter selection={selection} onItemsChanged={refreshList} />}
    >
      {notice}
      <FilterBar filter={filter} canManage={canManage} onChange={changeFilter} />
      {!list && (
        <QueryPlaceholder
          failure={failure}
          offlineMessage="This list loads when you are back online."
          skeleton={<CardListSkeleton label="Loading items" />}
          onRetry={refreshList}
        />
      )}
      {list && items.length === 0 && (
        <NoItems
          isFiltered={hasConditions(filter)}
          onClearFilters={() => changeFilter({ projectId })}
          onCreateItem={canManage ? createItem : undefined}
        />
      )}
      {list && items.length > 0 && (
        <ItemResults
          query={query}
          items={items}
          totalCount={list.totalCount}
          selection={canManage ? selection : null}
        />
      )}
    </Screen>
  );
}
