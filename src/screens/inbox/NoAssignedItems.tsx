import { useNavigation } from '@react-navigation/native';
import { canCreateProjects } from '../../../domain/rights';
import { EmptyState } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectInboxProjects, selectWritableProjects } from '../../store/selectors/inbox';
import { SetupSteps } from './SetupSteps';

const HEADING = { icon: 'file-tray-outline', title: 'No items assigned to you' } as const;

export function NoAssignedItems() {
  const navigation = useNavigation();
  const profile = useProfile();
  const isInProject = useAppSelector(state => selectInboxProjects(state).length > 0);
  const managedProjects = useAppSelector(selectWritableProjects);

  if (!canCreateProjects(profile)) {
    const message = isInProject
      ? 'You are all caught up. New work appears here the moment it is assigned.'
      : 'You are not in a project yet. Ask a project lead or your admin to add you.';
    return <EmptyState {...HEADING} message={message} />;
  }

  const createProject = {
    label: 'Create project',
    onPress: () => navigation.navigate('ProjectForm', {}),
  };
  const createItem = { label: 'Create item', onPress: () => navigation.navigate('ItemForm', {}) };
  const hasProject = managedProjects.length > 0;
  const actions = hasProject
    ? { action: createItem, secondaryAction: createProject }
    : { action: createProject };

  if (managedProjects.some(project => project.hasItems)) {
    return <EmptyState {...HEADING} {...actions} message="You are all caught up." />;
  }
  return (
    <EmptyState {...HEADING} {...actions} message="A few steps get your team working.">
      <SetupSteps projectIds={managedProjects.map(project => project.id)} />
    </EmptyState>
  );
}
