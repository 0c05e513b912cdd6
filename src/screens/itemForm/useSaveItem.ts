import { isEmptyObject, pick } from 'es-toolkit';
import { listChangedFields, type ItemFields } from '../../../domain/itemForm';
import type { WorkItem } from '../../../domain/models';
import { useRequest } from '../../hooks/useRequest';
import { useSeenVersion } from '../../hooks/useSeenVersion';
import { useAppDispatch } from '../../hooks/useStore';
import { runOperation } from '../../usecases/runOperation';

/**
 * Sends the fields that differ from `item`. A repeat of a save that was stored has an outdated
 * version, so it cannot act twice.
 */
export function useSaveItem(item: WorkItem) {
  const dispatch = useAppDispatch();
  const { runRequest, isBusy, failure } = useRequest();
  const { getVersion, setVersion } = useSeenVersion(item, failure);

  const saveItem = (fields: ItemFields) =>
    runRequest(async () => {
      const versionedItem = { itemId: item.id, version: getVersion() };
      const { assigneeId: toUserId, ...edit } = pick(fields, listChangedFields(item, fields));
      if (!isEmptyObject(edit)) {
        const result = await dispatch(runOperation('updateItem', { ...versionedItem, edit }));
        versionedItem.version = result.version;
        setVersion(result.version);
      }
      if (toUserId) {
        const input = { projectId: item.projectId, items: [versionedItem], toUserId };
        await dispatch(runOperation('reassignItems', input));
      }
      return { message: `${item.key} saved` };
    });

  return { saveItem, isBusy, failure };
}
