import { useState } from 'react';
import type { Project, User } from '../../../../domain/models';
import type { ItemFilter } from '../../../../domain/operations/queries';
import { isAdmin } from '../../../../domain/rights';
import { formatCount } from '../../../../domain/text';
import { MemberPicker } from '../../../components/MemberPicker';
import { SubmitControls } from '../../../components/SubmitControls';
import { AppText, Notice, Sheet, Spinner } from '../../../components/ui';
import { useItemList } from '../../../hooks/useItemList';
import { useOperation } from '../../../hooks/useOperation';
import type { SheetControls } from '../../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectProjectMembers } from '../../../store/selectors/directory';
import { toastShown } from '../../../store/slices/toast';

interface RemoveMemberSheetProps extends SheetControls {
  project: Project;
  member: User;
}

export function RemoveMemberSheet({ project, member, ...sheetControls }: RemoveMemberSheetProps) {
  const dispatch = useAppDispatch();
  const { projectId } = project;
  const { submitOperation, isBusy, failure } = useOperation('removeProjectMember');
  const [openItemFilter] = useState<ItemFilter>({
    projectId,
    assigneeId: member.id,
    status: 'open',
  });
  const { list: openItems, isLoading, refreshList } = useItemList(openItemFilter);
  const [successorIds, setSuccessorIds] = useState<string[]>([]);
  const candidates = useAppSelector(state => selectProjectMembers(state, projectId)).filter(
    user => user.active && user.id !== member.id,
  );
  const successorId = successorIds[0] ?? null;
  const openCount = openItems?.totalCount ?? 0;
  const isCounting = isLoading && !openItems;

  const removeMember = async () => {
    const outcome = await submitOperation({ projectId, userId: member.id, successorId });
    if (outcome.isSuccess) {
      dispatch(toastShown({ message: `${member.displayName} removed from ${project.name}` }));
      sheetControls.onClose();
    } else if (outcome.failure?.field === 'successorId') {
      // The member received an item after the count, or the count failed.
      await refreshList();
    }
  };

  return (
    <Sheet
      {...sheetControls}
      title={`Remove ${member.displayName}?`}
      subtitle={project.name}
      isBusy={isBusy}
      footer={
        <SubmitControls
          label={openCount > 0 ? 'Remove and hand over' : 'Remove'}
          isDanger
          isBusy={isBusy}
          isDisabled={isCounting || (openCount > 0 && successorId === null)}
          failure={failure}
          onSubmit={removeMember}
        />
      }
    >
      <AppText color="secondary">
        {isAdmin(member)
          ? 'They can no longer be given its items. As an admin, they can still see and manage it.'
          : 'They lose access to this project at once. Their comments and logged time stay.'}
      </AppText>
      {isCounting && <Spinner label="Counting their open items" />}
      {openCount > 0 &&
        (candidates.length === 0 ? (
          <Notice
            kind="warning"
            message={`Add another member first, to take over their ${formatCount(openCount, 'open item')}.`}
          />
        ) : (
          <MemberPicker
            label={`Who takes over their ${formatCount(openCount, 'open item')}?`}
            users={candidates}
            selectedIds={successorIds}
            onChange={setSuccessorIds}
          />
        ))}
    </Sheet>
  );
}
