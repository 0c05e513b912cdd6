import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { EMPTY_ITEM_FORM, itemFormSchema, type ItemFields } from '../../../domain/itemForm';
import type { Project } from '../../../domain/models';
import type { OperationResult } from '../../../domain/operations';
import { Chooser } from '../../components/ui';
import { useOperation } from '../../hooks/useOperation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/selectors/session';
import { itemCreated } from '../../store/slices/itemForm';
import type { ToastContent } from '../../store/slices/toast';
import { ItemForm } from './ItemForm';

interface CreateItemFormProps {
  /** The projects in which the user can create items. */
  projects: Project[];
  initialProject: Project;
}

/** The first of `userIds` who is a member of `project`, or the empty value. */
function findMemberId(project: Project, userIds: string[]): string {
  return userIds.find(userId => project.memberIds.includes(userId)) ?? '';
}

function createConfirmationToast({ itemId, key }: OperationResult<'createItem'>): ToastContent {
  return {
    message: `${key} created`,
    button: { label: 'View', destination: { screen: 'Item', itemId } },
  };
}

export function CreateItemForm({ projects, initialProject }: CreateItemFormProps) {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const [project, setProject] = useState(initialProject);
  const { submitOperation, isBusy, failure, clearFailure } = useOperation('createItem');
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: { ...EMPTY_ITEM_FORM, assigneeId: findMemberId(project, [userId]) },
  });
  const hasOtherProjects = projects.some(({ id }) => id !== project.id);

  const changeProject = (projectId: string) => {
    const nextProject = projects.find(({ id }) => id === projectId) ?? project;
    setProject(nextProject);
    form.setValue('assigneeId', findMemberId(nextProject, [form.getValues('assigneeId'), userId]));
    clearFailure();
  };

  const createItem = async (fields: ItemFields) => {
    const outcome = await submitOperation({ projectId: project.id, ...fields });
    if (!outcome.isSuccess) {
      return outcome;
    }
    dispatch(itemCreated({ projectId: project.id }));
    return { ...outcome, result: createConfirmationToast(outcome.result) };
  };

  return (
    <ItemForm
      form={form}
      projectId={project.id}
      title="New item"
      subtitle={hasOtherProjects ? undefined : project.name}
      submitLabel="Create item"
      isBusy={isBusy}
      failure={failure}
      onSave={createItem}
    >
      {hasOtherProjects && (
        <Chooser
          label="Project"
          options={projects.map(({ id, key, name }) => ({ value: id, label: `${name} (${key})` }))}
          value={project.id}
          onChange={changeProject}
        />
      )}
    </ItemForm>
  );
}
