import { useState } from 'react';
import type { Project } from '../../../../domain/models';
import { formatCount } from '../../../../domain/text';
import { MemberPicker } from '../../../components/MemberPicker';
import { SubmitControls } from '../../../components/SubmitControls';
import { Sheet } from '../../../components/ui';
import { useOperation } from '../../../hooks/useOperation';
import type { SheetControls } from '../../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectUsers } from '../../../store/selectors/directory';
import { toastShown } from '../../../store/slices/toast';
import { NoCandidates } from './NoCandidates';

export function AddMembersSheet({
  project,
  ...sheetControls
}: SheetControls & { project: Project }) {
  const dispatch = useAppDispatch();
  const { submitOperation, isBusy, failure } = useOperation('addProjectMembers');
  const hasAllMembers = useAppSelector(state => state.directory.hasAllMembers);
  const [userIds, setUserIds] = useState<string[]>([]);
  const candidates = useAppSelector(selectUsers).filter(
    user => user.active && !project.memberIds.includes(user.id),
  );
  const countText = formatCount(userIds.length, 'member');

  const addMembers = async () => {
    const { isSuccess } = await submitOperation({ projectId: project.id, userIds });
    if (isSuccess) {
      dispatch(toastShown({ message: `${countText} added` }));
      sheetControls.onClose();
    }
  };

  const hasEveryone = hasAllMembers && candidates.length === 0;
  return (
    <Sheet
      {...sheetControls}
      title="Add members"
      subtitle={project.name}
      isBusy={isBusy}
      isScrollable={!hasEveryone}
      footer={
        (!hasEveryone || userIds.length > 0) && (
          <SubmitControls
            label={userIds.length === 0 ? 'Add' : `Add ${countText}`}
            isBusy={isBusy}
            isDisabled={userIds.length === 0}
            failure={failure}
            onSubmit={addMembers}
          />
        )
      }
    >
      {hasEveryone ? (
        <NoCandidates projectId={project.id} onCloseSheet={sheetControls.onClose} />
      ) : (
        <MemberPicker
          isMultiple
          searchesOrganization
          label="People"
          users={candidates}
          selectedIds={userIds}
          onChange={setUserIds}
        />
      )}
    </Sheet>
  );
}
