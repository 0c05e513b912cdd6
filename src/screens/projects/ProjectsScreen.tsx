import { partition } from 'es-toolkit';
import { useState } from 'react';
import { filterProjects } from '../../../domain/projectSearch';
import { canCreateProjects } from '../../../domain/rights';
import { AppList } from '../../components/AppList';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { VIEWPORT_DRAW_BATCH } from '../../components/listProps';
import { NoProjects } from '../../components/NoProjects';
import {
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  StackHeader,
} from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectProjects } from '../../store/selectors/directory';
import { createThemedStyles } from '../../theme';
import { ProjectCard } from './ProjectCard';

const MIN_SEARCHABLE_COUNT = 8;
const SEGMENT_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;
type Segment = (typeof SEGMENT_OPTIONS)[number]['value'];

export function ProjectsScreen({ navigation }: StackScreenProps<'Projects'>) {
  const styles = useStyles();
  const canCreate = canCreateProjects(useProfile());
  const allProjects = useAppSelector(selectProjects);
  const [segment, setSegment] = useState<Segment>('active');
  const [searchText, setSearchText] = useState('');

  const [archivedProjects, activeProjects] = partition(allProjects, project => project.archived);
  const hasArchived = archivedProjects.length > 0;
  const projects = hasArchived && segment === 'archived' ? archivedProjects : activeProjects;
  const matches = filterProjects(projects, searchText);

  return (
    <Screen
      header={
        <>
          <StackHeader
            title="Projects"
            onBack={navigation.goBack}
            trailing={
              canCreate && (
                <IconButton
                  variant="plain"
                  icon="add"
                  label="New project"
                  onPress={() => navigation.navigate('ProjectForm', {})}
                />
              )
            }
          />
          <ConnectionStrip />
        </>
      }
    >
      {hasArchived && (
        <SegmentedControl<Segment>
          label="Projects"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={setSegment}
          style={styles.control}
        />
      )}
      {(allProjects.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          label="Search projects"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.control}
        />
      )}
      {projects.length === 0 ? (
        <NoProjects />
      ) : (
        <AppList
          key={`${segment}:${searchText}`}
          data={matches}
          overrideProps={VIEWPORT_DRAW_BATCH}
          keyExtractor={project => project.id}
          renderItem={({ item }) => <ProjectCard project={item} />}
          ListEmptyComponent={
            <EmptyState icon="search-outline" tone="neutral" title="No projects match" />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  control: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
