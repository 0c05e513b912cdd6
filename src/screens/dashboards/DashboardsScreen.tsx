import { useState } from 'react';
import { isAdmin } from '../../../domain/rights';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { NoProjects } from '../../components/NoProjects';
import { Chooser, Screen, SegmentedControl, TitleHeader } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectProjects } from '../../store/selectors/directory';
import { DashboardView } from './DashboardView';

const SCOPE_OPTIONS = [
  { value: 'project', label: 'Project' },
  { value: 'organization', label: 'Organization' },
] as const;
type Scope = (typeof SCOPE_OPTIONS)[number]['value'];

export function DashboardsScreen() {
  const profile = useProfile();
  const projects = useAppSelector(selectProjects).filter(({ archived }) => !archived);
  const [scope, setScope] = useState<Scope>('project');
  const [projectId, setProjectId] = useState<string | null>(null);
  const project =
    projects.find(({ id }) => id === projectId) ??
    projects.find(({ hasItems, memberIds }) => hasItems && memberIds.includes(profile.id)) ??
    projects[0];
  const isOrganization = scope === 'organization' && isAdmin(profile);

  if (!project) {
    return (
      <Screen
        hasBottomBar
        header={
          <>
            <TitleHeader title="Dashboards" />
            <ConnectionStrip />
          </>
        }
      >
        <NoProjects />
      </Screen>
    );
  }
  return (
    <DashboardView
      project={isOrganization ? null : project}
      projectChooser={
        !isOrganization && (
          <Chooser
            label="Project"
            appearance="pill"
            options={projects.map(({ id, name }) => ({ value: id, label: name }))}
            value={project.id}
            onChange={setProjectId}
          />
        )
      }
      scopeSwitch={
        isAdmin(profile) && (
          <SegmentedControl<Scope>
            label="Dashboard"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        )
      }
    />
  );
}
