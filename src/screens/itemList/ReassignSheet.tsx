import { useState } from 'react';
import type { WorkItem } from '../../../domain/models';
import { formatCount } from '../../../domain/text';
import { MemberPicker } from '../../components/MemberPicker';
import { SubmitControls } from '../../components/SubmitControls';
import { Sheet } from '../../components/ui';
import { useOperation } from '../../hooks/useOperation';
import type { SheetControls } from '../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectProjectMembers } from '../../store/selectors/directory';
import { toastShown } from '../../store/slices/toast';

interface ReassignSheetProps extends SheetControls {
  projectId: string;
  /** As they were when the sheet opened. */
  items: WorkItem[];
  onReassigned(): void;
  /** Nothing was reassigned, because one of `items` was changed or deleted meanwhile. */
  onOutdated(): void;
}

export function ReassignSheet({
  projectId,
  items,
  onReassigned,
  onOutdated,
  ...sheetControls
}: ReassignSheetProps) {
  const dispatch = useAppDispatch();
  const { submitOperation, isBusy, failure } = useOperation('reassignItems');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const candidates = useAppSelector(state => selectProjectMembers(state, projectId)).filter(
    user => user.active && items.some(item => item.assigneeId !== user.id),
  );
  const assignee = candidates.find(user => selectedIds.includes(user.id));

  const reassignItems = async () => {
    if (!assignee) {
      return;
    }
    const outcome = await submitOperation({
      projectId,
      items: items.map(({ id, version }) => ({ itemId: id, version })),
      toUserId: assignee.id,
    });
    if (outcome.isSuccess) {
      const countText = formatCount(outcome.result.reassignedCount, 'item');
      dispatch(toastShown({ message: `${countText} reassigned to ${assignee.displayName}` }));
      sheetControls.onClose();
      onReassigned();
    } else if (outcome.failure?.reason === 'conflict' || outcome.failure?.reason === 'notFound') {
      const { reason, message } = outcome.failure;
      dispatch(
        toastShown({
          message: reason === 'conflict' ? `${message}. Nothing was reassigned.` : message,
        }),
      );
      sheetControls.onClose();
      onOutdated();
    }
  };

  return (
    <Sheet
      {...sheetControls}
      title="Reassign"
      subtitle={items.map(item => item.key).join(', ')}
      isBusy={isBusy}
      footer={
        <SubmitControls
          label={`Reassign ${formatCount(items.length, 'item')}`}
          isBusy={isBusy}
          isDisabled={!assignee}
          failure={failure}
          onSubmit={reassignItems}
        />
      }
    >
      <MemberPicker
        label="New assignee"
        users={candidates}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    </Sheet>
  );
}
