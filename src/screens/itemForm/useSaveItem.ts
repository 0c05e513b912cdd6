import { isEmptyObject, pick } from 'es-toolkit';
import { useRef } from 'react';
import { useStore } from 'react-redux';
import { listChangedFields, type ItemFields } from '../../../domain/itemForm';
import type { WorkItem } from '../../../domain/models';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { resolveVersion } from '../../store/slices/outbox';
import { runOperation } from '../../usecases/runOperation';

/**
 * Sends the fields that differ from `item`, with the version seen when the form opened. After a
 * conflict the form shows what changed, so the next save adopts the current version. A repeat of a
 * save that was stored carries an outdated version, so it cannot act twice.
 */
export function useSaveItem(item: WorkItem) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { runRequest, isBusy, failure } = useRequest();
  const seenVersionRef = useRef(item.version);

  const getVersionedItem = () => ({
    itemId: item.id,
    version: resolveVersion(store.getState().outbox, item.id, seenVersionRef.current),
  });

  const saveItem = (fields: ItemFields) =>
    runRequest(async () => {
      if (failure?.reason === 'conflict') {
        seenVersionRef.current = item.version;
      }
      const { assigneeId: toUserId, ...edit } = pick(fields, listChangedFields(item, fields));
      if (!isEmptyObject(edit)) {
        const result = await dispatch(runOperation('updateItem', { ...getVersionedItem(), edit }));
        seenVersionRef.current = result.version;
      }
      if (toUserId) {
        const input = { projectId: item.projectId, items: [getVersionedItem()], toUserId };
        await dispatch(runOperation('reassignItems', input));
      }
      return `${item.key} saved`;
    });

  return { saveItem, isBusy, failure };
}
