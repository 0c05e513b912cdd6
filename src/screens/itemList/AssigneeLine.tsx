import { View } from 'react-native';
import { INACTIVE_ASSIGNEE_LABEL } from '../../../domain/labels';
import type { WorkItem } from '../../../domain/models';
import { FORMER_MEMBER_NAME } from '../../../domain/people';
import { AppText, Icon } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import { selectProject, selectUsersById } from '../../store/selectors/directory';
import { createThemedStyles } from '../../theme';

export function AssigneeLine({ item }: { item: WorkItem }) {
  const styles = useStyles();
  const assignee = useAppSelector(state => selectUsersById(state)[item.assigneeId]);
  const project = useAppSelector(state => selectProject(state, item.projectId));
  const isRemoved = useAppSelector(state =>
    state.directory.removedUserIds.includes(item.assigneeId),
  );
  const isAssigneeLoading = !assignee && !isRemoved;
  // The list loads only its project's members, and a closed item keeps an assignee who has left.
  const shouldFetch = isAssigneeLoading && !project?.memberIds.includes(item.assigneeId);
  useWatch(shouldFetch ? { name: 'users', userIds: [item.assigneeId] } : null);
  if (isAssigneeLoading) {
    return null;
  }

  const name = assignee?.displayName ?? FORMER_MEMBER_NAME;
  const needsAssignee = item.isOpen && !assignee?.active;
  const color = needsAssignee ? 'amber' : 'secondary';
  return (
    <View style={styles.line}>
      <Icon
        name={needsAssignee ? 'person-remove-outline' : 'person-outline'}
        size={14}
        color={color}
      />
      <AppText variant="metaMedium" color={color} numberOfLines={1} style={styles.name}>
        {needsAssignee ? `${INACTIVE_ASSIGNEE_LABEL} · ${name}` : name}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xs },
  name: { flexShrink: 1 },
}));
