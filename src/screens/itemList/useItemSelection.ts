import { union, xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import type { WorkItem } from '../../../domain/models';
import { useAppDispatch } from '../../hooks/useStore';
import { toastShown } from '../../store/slices/toast';

const LIMIT_MESSAGE = `You can select up to ${LIMITS.itemsPerBulkOperation} items at a time.`;
const ONE_PROJECT_MESSAGE = 'You can select items of one project at a time.';

/** A selection among `items` that one `reassignItems` call accepts. */
export function useItemSelection(items: WorkItem[]) {
  const dispatch = useAppDispatch();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  return useMemo(() => {
    const selectedItems = items.filter(item => selectedIds?.includes(item.id));

    /** Selects as many of `candidates` as the limits allow, and says why if some are left out. */
    const selectItems = (candidates: WorkItem[]) => {
      const projectItems = candidates.filter(item => item.projectId === candidates[0]?.projectId);
      setSelectedIds(projectItems.slice(0, LIMITS.itemsPerBulkOperation).map(item => item.id));
      if (projectItems.length > LIMITS.itemsPerBulkOperation) {
        dispatch(toastShown({ message: LIMIT_MESSAGE }));
      } else if (projectItems.length < candidates.length) {
        dispatch(toastShown({ message: ONE_PROJECT_MESSAGE }));
      }
    };

    return {
      isActive: selectedIds !== null,
      selectedItems,
      startSelection: () => setSelectedIds([]),
      endSelection,
      toggleItem: (item: WorkItem) => selectItems(xor(selectedItems, [item])),
      selectAll: () => selectItems(union(selectedItems, items)),
    };
  }, [dispatch, endSelection, items, selectedIds]);
}

export type ItemSelection = ReturnType<typeof useItemSelection>;
