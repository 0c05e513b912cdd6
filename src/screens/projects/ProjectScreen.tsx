import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { ERROR_MESSAGES } from '../../../domain/errors';
import type { Project } from '../../../domain/models';
import { canManageProject } from '../../../domain/rights';
import { formatCount } from '../../../domain/text';
import { OperationDialog, type OperationPrompt } from '../../components/OperationDialog';
import { ActionSheet, IconButton, Notice, type SheetAction } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import type { StackScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme';
import { ItemBrowser } from '../itemList/ItemBrowser';
import { ProjectGate } from './ProjectGate';
import { createArchivePrompt, createRestorePrompt } from './projectPrompts';

export function ProjectScreen({ route }: StackScreenProps<'Project'>) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {project => <ProjectItems project={project} />}
    </ProjectGate>
  );
}

function ProjectItems({ project }: { project: Project }) {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [prompt, setPrompt] = useState<OperationPrompt | null>(null);
  const { projectId } = project;

  const openMenu = useCallback(() => setIsMenuVisible(true), []);
  const openMembers = useCallback(
    () => navigation.navigate('ProjectMembers', { projectId }),
    [navigation, projectId],
  );
  const menuActions: SheetAction[] = [
    {
      label: 'Edit project',
      icon: 'create-outline',
      opensScreen: true,
      onPress: () => navigation.navigate('ProjectForm', { projectId }),
    },
    { label: 'Members', icon: 'people-outline', opensScreen: true, onPress: openMembers },
    {
      label: 'Workflow',
      icon: 'git-branch-outline',
      opensScreen: true,
      onPress: () => navigation.navigate('Workflow', { projectId }),
    },
    {
      label: 'Archive',
      icon: 'archive-outline',
      isDanger: true,
      onPress: () => setPrompt(createArchivePrompt(project)),
    },
  ];

  return (
    <>
      <ProjectBrowser
        project={project}
        onOpenMenu={openMenu}
        onOpenMembers={openMembers}
        onPrompt={setPrompt}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Project options"
        subtitle={project.name}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
      <OperationDialog prompt={prompt} onClose={() => setPrompt(null)} />
    </>
  );
}

interface ProjectBrowserProps {
  project: Project;
  onOpenMenu(): void;
  onOpenMembers(): void;
  onPrompt(prompt: OperationPrompt): void;
}

const ProjectBrowser = memo(function ProjectBrowserView({
  project,
  onOpenMenu,
  onOpenMembers,
  onPrompt,
}: ProjectBrowserProps) {
  const styles = useStyles();
  const isManager = canManageProject(useProfile(), project);
  const restoreAction = {
    label: 'Restore',
    onPress: () => onPrompt(createRestorePrompt(project)),
  };

  return (
    <ItemBrowser
      title={project.name}
      subtitle={`${project.key} · ${formatCount(project.memberIds.length, 'member')}`}
      initialFilter={{ projectId: project.projectId }}
      headerActions={
        isManager && !project.archived ? (
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label="Project options"
            onPress={onOpenMenu}
          />
        ) : (
          <IconButton
            variant="plain"
            icon="people-outline"
            label="Members"
            onPress={onOpenMembers}
          />
        )
      }
      notice={
        project.archived && (
          <Notice
            icon="archive"
            message={ERROR_MESSAGES.archived}
            action={isManager ? restoreAction : undefined}
            style={styles.notice}
          />
        )
      }
    />
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
}));
