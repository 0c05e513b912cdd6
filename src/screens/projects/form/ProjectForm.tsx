import { useNavigation } from '@react-navigation/native';
import { useController, useWatch as useFormValue } from 'react-hook-form';
import { projectKeyField } from '../../../../domain/fields';
import { LIMITS } from '../../../../domain/limits';
import type { Project } from '../../../../domain/models';
import { formatCount } from '../../../../domain/text';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { MemberPicker } from '../../../components/MemberPicker';
import { SubmitControls } from '../../../components/SubmitControls';
import {
  AppText,
  FormTextField,
  ListGroup,
  ListRow,
  Screen,
  StackHeader,
  StickyFooter,
} from '../../../components/ui';
import { useCloseAfterSave } from '../../../hooks/useCloseAfterSave';
import { useAppSelector } from '../../../hooks/useStore';
import { useWatch } from '../../../hooks/useWatch';
import { selectUsers } from '../../../store/selectors/directory';
import { selectUserId } from '../../../store/selectors/session';
import { useProjectForm } from './useProjectForm';

/** Edits `project`, or creates a project if it is null. */
export function ProjectForm({ project }: { project: Project | null }) {
  const navigation = useNavigation();
  useWatch(project ? null : { name: 'members' });
  const ownId = useAppSelector(selectUserId);
  const colleagues = useAppSelector(selectUsers).filter(user => user.active && user.id !== ownId);
  const { isSavedRef, closeAfterSave } = useCloseAfterSave();
  const { control, ...form } = useProjectForm(project, message => closeAfterSave({ message }));
  const { field: membersField } = useController({ control, name: 'memberIds' });
  const validKey = projectKeyField.safeParse(useFormValue({ control, name: 'key' })).data;

  return (
    <Screen
      isScrollable
      header={
        <StackHeader title={project ? 'Edit project' : 'New project'} onBack={navigation.goBack} />
      }
      footer={
        <StickyFooter>
          <SubmitControls
            label={project ? 'Save changes' : 'Create project'}
            isBusy={form.isBusy}
            failure={form.failure}
            onSubmit={form.submitForm}
          />
        </StickyFooter>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="For example Operations"
        limit={LIMITS.projectNameLength}
        autoFocus={!project}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={form.suggestKey}
      />
      {!project?.hasItems && (
        <FormTextField
          control={control}
          name="key"
          label="Key"
          placeholder="For example OPS"
          hint={`${validKey ? `Items are numbered ${validKey}-1, ${validKey}-2 and so on.` : '2 to 6 letters.'} The key is fixed once the project has items.`}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={form.recordTypedKey}
        />
      )}
      {project ? (
        <ListGroup>
          {project.hasItems && (
            <ListRow
              icon="lock-closed-outline"
              title="Key"
              subtitle="Fixed, because the project has items"
              value={project.key}
            />
          )}
          <ListRow
            icon="people-outline"
            title="Members"
            value={String(project.memberIds.length)}
            onPress={() => navigation.navigate('ProjectMembers', { projectId: project.id })}
          />
          <ListRow
            icon="git-branch-outline"
            title="Workflow"
            value={formatCount(project.states.length, 'state')}
            onPress={() => navigation.navigate('Workflow', { projectId: project.id })}
          />
        </ListGroup>
      ) : (
        <>
          {colleagues.length > 0 && (
            <MemberPicker
              isMultiple
              searchesOrganization
              label="Members"
              users={colleagues}
              selectedIds={membersField.value}
              onChange={membersField.onChange}
            />
          )}
          <AppText variant="caption" color="faint">
            You will lead this project. You can change its members and workflow later.
          </AppText>
        </>
      )}
      <DiscardGuard isDirty={form.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
