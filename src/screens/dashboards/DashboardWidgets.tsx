import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { INACTIVE_ASSIGNEE_LABEL } from '../../../domain/labels';
import type { Project } from '../../../domain/models';
import type { Dashboard, ItemFilter } from '../../../domain/operations/queries';
import { canManageProject } from '../../../domain/rights';
import { formatNumber } from '../../../domain/text';
import { StatTile } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { HoursCard } from './HoursCard';
import { StatesCard } from './StatesCard';
import { TrendCard } from './TrendCard';

interface DashboardWidgetsProps {
  /** Null for the organization. */
  project: Project | null;
  dashboard: Dashboard;
}

export const DashboardWidgets = memo(function DashboardWidgetsView({
  project,
  dashboard,
}: DashboardWidgetsProps) {
  const navigation = useNavigation();
  const profile = useProfile();
  const isManager = project === null || canManageProject(profile, project);

  const openItems = (conditions: Omit<ItemFilter, 'projectId'>) =>
    navigation.navigate('ItemList', {
      title: project?.name ?? 'All projects',
      filter: { projectId: project?.id ?? null, ...conditions },
    });

  return (
    <>
      <View style={styles.tiles}>
        <StatTile
          label="Overdue"
          value={formatNumber(dashboard.overdueCount)}
          tone="red"
          icon="alert-circle-outline"
          onPress={() => openItems({ status: 'overdue' })}
        />
        <StatTile
          label="Open items"
          value={formatNumber(dashboard.openCount)}
          tone="blue"
          icon="file-tray-outline"
          onPress={() => openItems({ status: 'open' })}
        />
      </View>
      {isManager && !!dashboard.inactiveCount && (
        <View style={styles.tiles}>
          <StatTile
            label={INACTIVE_ASSIGNEE_LABEL}
            value={formatNumber(dashboard.inactiveCount)}
            tone="amber"
            icon="person-remove-outline"
            onPress={() => openItems({ status: 'inactive' })}
          />
        </View>
      )}
      <StatesCard itemsByState={dashboard.itemsByState} onOpenItems={openItems} />
      <HoursCard hoursByDay={dashboard.hoursByDay} />
      <TrendCard weeks={dashboard.weeks} />
    </>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
});
