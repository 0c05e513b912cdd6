import { memo } from 'react';
import { View } from 'react-native';
import type { ItemFilter } from '../../../domain/operations/queries';
import { DEFAULT_STATES } from '../../../domain/workflow';
import { Chooser, SegmentedControl, type SelectOption } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectProject } from '../../store/selectors/directory';
import { createThemedStyles } from '../../theme';
import { AssigneeFilter } from './AssigneeFilter';
import {
  ANY_VALUE,
  applyAssignee,
  applyState,
  applyStatus,
  getAssigneeValue,
  getStateValue,
  getStatusValue,
  type StatusValue,
} from './itemFilters';

const STATUS_OPTIONS: SelectOption<StatusValue>[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open items' },
  { value: 'overdue', label: 'Overdue' },
];

interface FilterBarProps {
  filter: ItemFilter;
  canManage: boolean;
  onChange(filter: ItemFilter): void;
}

export const FilterBar = memo(function FilterBarView({
  filter,
  canManage,
  onChange,
}: FilterBarProps) {
  const styles = useStyles();
  const project = useAppSelector(state => selectProject(state, filter.projectId ?? undefined));

  const stateOptions = [
    { value: ANY_VALUE, label: 'Any state' },
    ...(project?.states ?? DEFAULT_STATES).map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <View style={styles.bar}>
      <SegmentedControl
        label="Show"
        options={STATUS_OPTIONS}
        value={getStatusValue(filter)}
        onChange={status => onChange(applyStatus(filter, status))}
      />
      <View style={styles.choosers}>
        <Chooser
          label="Filter by state"
          placeholder="Deleted state"
          appearance="pill"
          options={stateOptions}
          value={getStateValue(filter)}
          onChange={value => onChange(applyState(filter, value))}
        />
        <AssigneeFilter
          projectId={filter.projectId}
          canManage={canManage}
          value={getAssigneeValue(filter)}
          onChange={value => onChange(applyAssignee(filter, value))}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  choosers: { flexDirection: 'row', gap: spacing.sm },
}));
