import { StyleSheet } from 'react-native';
import { STATE_CATEGORY_LABELS } from '../../domain/labels';
import type { WorkItem } from '../../domain/models';
import { useAppSelector } from '../hooks/useStore';
import { selectProject } from '../store/selectors/directory';
import { STATE_TONES } from './itemAppearance';
import { Badge } from './ui';

interface StateBadgeProps {
  item: Pick<WorkItem, 'projectId' | 'stateId' | 'stateCategory'>;
}

export function StateBadge({ item }: StateBadgeProps) {
  const stateName = useAppSelector(
    state =>
      selectProject(state, item.projectId)?.states.find(({ id }) => id === item.stateId)?.name,
  );
  return (
    <Badge
      label={stateName ?? STATE_CATEGORY_LABELS[item.stateCategory]}
      tone={STATE_TONES[item.stateCategory]}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({ badge: { flexShrink: 1 } });
