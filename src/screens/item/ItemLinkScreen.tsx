import { useCallback, useEffect } from 'react';
import { isRetryable } from '../../../domain/errors';
import { parseItemKey } from '../../../domain/itemLinks';
import { ItemFallbackFrame } from '../../components/itemFallback/ItemFallbackFrame';
import { UncachedItem } from '../../components/itemFallback/UncachedItem';
import { EmptyState, ErrorState } from '../../components/ui';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsLive, selectIsOnline } from '../../store/selectors/device';
import {
  selectCachedItemId,
  selectIsForeignItemKey,
  selectItemKeyProjectId,
} from '../../store/selectors/itemKeys';
import { loadItemByKey } from '../../usecases/loadItemByKey';

/** A second link reuses the route, so the key resets the request's state. */
export function ItemLinkScreen(props: StackScreenProps<'ItemLink'>) {
  return <ItemKeyResolver key={props.route.params.itemKey} {...props} />;
}

function ItemKeyResolver({ navigation, route: { params } }: StackScreenProps<'ItemLink'>) {
  const dispatch = useAppDispatch();
  const itemKey = parseItemKey(params.itemKey) ?? params.itemKey;
  const itemId = useAppSelector(state => selectCachedItemId(state, itemKey));
  const projectId = useAppSelector(state => selectItemKeyProjectId(state, itemKey));
  const isForeignKey = useAppSelector(state => selectIsForeignItemKey(state, itemKey));
  const isOnline = useAppSelector(selectIsOnline);
  const isLive = useAppSelector(selectIsLive);
  const { runRequest, failure } = useRequest();

  const loadItem = useCallback(() => {
    if (projectId) {
      void runRequest(() => dispatch(loadItemByKey(projectId, itemKey)));
    }
  }, [dispatch, runRequest, projectId, itemKey]);

  useEffect(() => {
    if (itemId) {
      navigation.replace('Item', { itemId, tab: params.tab });
    } else if (isLive) {
      loadItem();
    }
  }, [navigation, itemId, params.tab, isLive, loadItem]);

  if (isForeignKey || (failure && !isRetryable(failure))) {
    return (
      <ItemFallbackFrame itemKey={itemKey}>
        <EmptyState
          icon="help-circle-outline"
          tone="neutral"
          title="Item not found"
          message={`${itemKey} may have been deleted, or it is in a project that you are not a member of.`}
          action={{ label: 'Search items', onPress: () => navigation.replace('Search') }}
        />
      </ItemFallbackFrame>
    );
  }
  if (failure && isOnline) {
    return (
      <ItemFallbackFrame itemKey={itemKey}>
        <ErrorState message={failure.message} onRetry={loadItem} />
      </ItemFallbackFrame>
    );
  }
  return <UncachedItem itemKey={itemKey} />;
}
