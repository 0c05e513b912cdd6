import { zodResolver } from '@hookform/resolvers/zod';
import { isEmptyObject } from 'es-toolkit';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { Project } from '../../../../domain/models';
import { projectInputs } from '../../../../domain/operations/projects';
import { suggestProjectKey } from '../../../../domain/projectKey';
import { useOperation } from '../../../hooks/useOperation';
import { useAppSelector } from '../../../hooks/useStore';
import { selectProjects } from '../../../store/selectors/directory';

/** Edits `project`, or creates a project if it is null. */
export function useProjectForm(project: Project | null, onSaved: (message: string) => void) {
  const projects = useAppSelector(selectProjects);
  const creation = useOperation('createProject');
  const update = useOperation('updateProject');
  const { isBusy, failure } = project ? update : creation;
  const hasTypedKeyRef = useRef(false);
  const form = useForm({
    resolver: zodResolver(projectInputs.createProject),
    values: { name: project?.name ?? '', key: project?.key ?? '', memberIds: [] },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isSubmitted } = form.formState;

  const suggestKey = (name: string) => {
    if (!project && !hasTypedKeyRef.current) {
      const usedKeys = projects.map(({ key }) => key);
      form.setValue('key', suggestProjectKey(name, usedKeys), { shouldValidate: isSubmitted });
    }
  };
  const recordTypedKey = (key: string) => {
    hasTypedKeyRef.current = key !== '';
  };

  const submitForm = form.handleSubmit(async ({ name, key, memberIds }) => {
    const outcome = project
      ? await update.submitOperation({
          projectId: project.id,
          name,
          key: project.hasItems ? project.key : key,
        })
      : await creation.submitOperation({ name, key, memberIds });
    if (outcome.isSuccess) {
      onSaved(`${name} ${project ? 'saved' : 'created'}`);
    } else if (outcome.failure?.field === 'key') {
      form.setError('key', { message: outcome.failure.message }, { shouldFocus: true });
    }
  });

  return {
    control: form.control,
    isDirty: !isEmptyObject(dirtyFields),
    isBusy,
    failure: failure?.field === 'key' ? null : failure,
    suggestKey,
    recordTypedKey,
    submitForm,
  };
}
