import { useNavigation } from '@react-navigation/native';
import type { Project } from '../../../../domain/models';
import { findWorkflowError } from '../../../../domain/workflow';
import {
  createWorkflowDraft,
  rebaseDraft,
  type WorkflowDraft,
} from '../../../../domain/workflowDraft';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { SubmitControls } from '../../../components/SubmitControls';
import { AppText, Notice, Screen, StackHeader, StickyFooter } from '../../../components/ui';
import { useCloseAfterSave } from '../../../hooks/useCloseAfterSave';
import { useOperation } from '../../../hooks/useOperation';
import { StateList } from './StateList';
import { useWorkflowDraft } from './useWorkflowDraft';
import { WorkflowConflict } from './WorkflowConflict';

export function WorkflowEditor({ project }: { project: Project }) {
  const navigation = useNavigation();
  const { draft, setDraft, latestStates, isDirty, hasConflict } = useWorkflowDraft(project);
  const { submitOperation, isBusy, failure, clearFailure } = useOperation('saveWorkflow');
  const { isSavedRef, closeAfterSave } = useCloseAfterSave();
  const workflowError = findWorkflowError(draft.states);

  const changeDraft = (nextDraft: WorkflowDraft) => {
    clearFailure();
    setDraft(nextDraft);
  };
  const saveWorkflow = async () => {
    const { isSuccess } = await submitOperation({ projectId: project.id, ...draft });
    if (isSuccess) {
      closeAfterSave({ message: 'Workflow saved' });
    }
  };

  return (
    <Screen
      isScrollable
      header={<StackHeader title="Workflow" subtitle={project.name} onBack={navigation.goBack} />}
      footer={
        <StickyFooter>
          {hasConflict ? (
            <WorkflowConflict
              onDiscard={() => changeDraft(createWorkflowDraft(latestStates))}
              onMerge={() => changeDraft(rebaseDraft(draft, latestStates))}
            />
          ) : (
            <>
              <Notice kind="warning" message={workflowError ?? undefined} />
              <SubmitControls
                label="Save workflow"
                isBusy={isBusy}
                isDisabled={!isBusy && (!isDirty || workflowError !== null)}
                failure={failure}
                onSubmit={saveWorkflow}
              />
            </>
          )}
        </StickyFooter>
      }
    >
      <AppText variant="small" color="faint">
        Tap a state to change or delete it. New items start in the first state of the Open category.
      </AppText>
      <StateList projectId={project.id} draft={draft} onChange={changeDraft} />
      <DiscardGuard isDirty={isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
