import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../domain/models';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { FailureNotice } from '../../components/FailureNotice';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen, TitleHeader } from '../../components/ui';
import { useManualRefresh } from '../../components/useManualRefresh';
import { useDashboard } from '../../hooks/useDashboard';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline, selectToday } from '../../store/selectors/device';
import { createThemedStyles } from '../../theme';
import { DashboardSkeleton } from './DashboardSkeleton';
import { DashboardWidgets } from './DashboardWidgets';
import { formatAge } from './formatAge';

interface DashboardViewProps {
  /** Null for the organization. */
  project: Project | null;
  projectChooser: ReactNode;
  scopeSwitch: ReactNode;
}

export function DashboardView({ project, projectChooser, scopeSwitch }: DashboardViewProps) {
  const styles = useStyles();
  const now = useNow();
  const today = useAppSelector(selectToday);
  const isOnline = useAppSelector(selectIsOnline);
  const { dashboard, failure, refreshDashboard } = useDashboard(project?.id ?? null);
  const { refreshControl, refreshButton } = useManualRefresh(refreshDashboard);
  const emptySubtitle = isOnline && !failure ? 'Updating…' : 'Not updated yet';
  const subtitle = dashboard
    ? `Updated ${formatAge(dashboard.loadedAt, now, today)}`
    : emptySubtitle;

  return (
    <Screen
      isScrollable
      hasBottomBar
      refreshControl={refreshControl}
      contentStyle={styles.content}
      header={
        <>
          <TitleHeader title="Dashboards" subtitle={subtitle} actions={projectChooser} />
          <ConnectionStrip hasGapBelow />
          {scopeSwitch && <View style={styles.scopeSwitch}>{scopeSwitch}</View>}
        </>
      }
    >
      {dashboard ? (
        <>
          {isOnline && <FailureNotice failure={failure} onRetry={refreshDashboard} />}
          <DashboardWidgets project={project} dashboard={dashboard} />
          {refreshButton}
        </>
      ) : (
        <QueryPlaceholder
          failure={failure}
          offlineMessage="These figures load when you are back online."
          onRetry={refreshDashboard}
          skeleton={<DashboardSkeleton />}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: 10, paddingTop: 2, paddingBottom: spacing.sm },
  scopeSwitch: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
