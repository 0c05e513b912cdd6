import { View } from 'react-native';
import { formatHours } from '../../../domain/hours';
import type { WorkItem } from '../../../domain/models';
import { AppText, Avatar, Card, ProgressBar } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserName, selectUsersById } from '../../store/selectors/directory';
import { selectUserId } from '../../store/selectors/session';
import { selectLoggedHours } from '../../store/selectors/timeEntries';
import { createThemedStyles } from '../../theme';

/** The assignee, and the logged hours against the estimate. */
export function AssigneeCard({ item: { id, assigneeId, estimateHours } }: { item: WorkItem }) {
  const styles = useStyles();
  const isOwn = useAppSelector(selectUserId) === assigneeId;
  const assigneeName = useAppSelector(state => selectUserName(state, assigneeId));
  const isInactive = useAppSelector(state => selectUsersById(state)[assigneeId]?.active === false);
  const loggedHours = useAppSelector(state => selectLoggedHours(state, id));
  const excessHours = estimateHours === null ? 0 : loggedHours - estimateHours;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar id={assigneeId} name={assigneeName} size="small" />
        <View accessible style={styles.assignee}>
          <AppText variant="meta" color="faint">
            Assignee
          </AppText>
          <AppText variant="bodyMedium">
            {isOwn ? 'You' : assigneeName}
            {isInactive && ' (inactive)'}
          </AppText>
        </View>
        <View accessible style={styles.hours}>
          <AppText variant="meta" color="faint" align="right">
            Hours logged
          </AppText>
          <AppText variant="bodyMedium" align="right">
            {estimateHours === null
              ? formatHours(loggedHours)
              : `${loggedHours} of ${formatHours(estimateHours)}`}
          </AppText>
        </View>
      </View>
      {estimateHours !== null && (
        <ProgressBar
          label="Logged share of the estimate"
          progress={loggedHours / estimateHours}
          tone={excessHours > 0 ? 'red' : 'brand'}
        />
      )}
      {excessHours > 0 && (
        <AppText variant="metaMedium" color="red" align="right">
          {formatHours(excessHours)} over the estimate
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  assignee: { flex: 1 },
  hours: { maxWidth: '50%' },
}));
