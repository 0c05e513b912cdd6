import { useNavigation } from '@react-navigation/native';
import { canCreateProjects } from '../../domain/rights';
import { useProfile } from '../hooks/useProfile';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { selectProjects } from '../store/selectors/directory';
import { CardListSkeleton, EmptyState, OfflineState } from './ui';

/** Shown when the user has no unarchived project. */
export function NoProjects() {
  const navigation = useNavigation();
  const profile = useProfile();
  const isOnline = useAppSelector(selectIsOnline);
  const loadedCount = useAppSelector(selectProjects).length;
  if (loadedCount < profile.projectIds.length) {
    return isOnline ? (
      <CardListSkeleton count={3} label="Loading projects" />
    ) : (
      <OfflineState message="Your projects load when you are back online." />
    );
  }

  const canCreate = canCreateProjects(profile);
  return (
    <EmptyState
      icon="folder-open-outline"
      title={loadedCount === 0 ? 'No projects yet' : 'No active projects'}
      message={
        canCreate
          ? 'A project holds a team’s items, workflow and dashboard.'
          : 'Ask a project lead to add you to one.'
      }
      action={
        canCreate
          ? { label: 'Create project', onPress: () => navigation.navigate('ProjectForm', {}) }
          : undefined
      }
    />
  );
}
