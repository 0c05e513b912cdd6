import { useNavigation } from '@react-navigation/native';
import type { Project } from '../../../domain/models';
import { canManageProject } from '../../../domain/rights';
import { useProfile } from '../../hooks/useProfile';
import { EmptyState } from '../ui';

interface NoRecipientsProps {
  title: string;
  project: Project;
  onCloseSheet(): void;
}

export function NoRecipients({ title, project, onCloseSheet }: NoRecipientsProps) {
  const navigation = useNavigation();
  const canAddMembers = canManageProject(useProfile(), project) && !project.archived;
  const cause = `${project.name} has no other active member.`;

  const openMembers = () => {
    onCloseSheet();
    navigation.navigate('ProjectMembers', { projectId: project.id });
  };

  return (
    <EmptyState
      icon="people-outline"
      title={title}
      message={canAddMembers ? cause : `${cause} Ask a project lead to add someone.`}
      action={canAddMembers ? { label: 'Manage members', onPress: openMembers } : undefined}
    />
  );
}
