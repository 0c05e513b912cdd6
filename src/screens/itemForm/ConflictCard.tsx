import { View } from 'react-native';
import { formatHours } from '../../../domain/hours';
import { listChangedFields, type ItemFields } from '../../../domain/itemForm';
import { ITEM_TYPE_LABELS, PRIORITY_LABELS } from '../../../domain/labels';
import type { WorkItem } from '../../../domain/models';
import { formatDayWithWeekday } from '../../../domain/timeText';
import { StateBadge } from '../../components/StateBadge';
import { AppText, Card } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors/device';
import { selectUserName } from '../../store/selectors/directory';
import { createThemedStyles } from '../../theme';

interface ConflictCardProps {
  openedItem: WorkItem;
  currentItem: WorkItem;
}

/** What others saved while the form was open, so that the user can merge it before saving again. */
export function ConflictCard({ openedItem, currentItem }: ConflictCardProps) {
  const styles = useStyles();
  const { title, description, type, priority, assigneeId, dueDate, estimateHours } = currentItem;
  const today = useAppSelector(selectToday);
  const assigneeName = useAppSelector(state => selectUserName(state, assigneeId));
  const changedFields = listChangedFields(openedItem, currentItem);

  const rows: Record<keyof ItemFields, { label: string; text: string }> = {
    title: { label: 'Title', text: title },
    description: { label: 'Description', text: description || 'None' },
    type: { label: 'Type', text: ITEM_TYPE_LABELS[type] },
    priority: { label: 'Priority', text: PRIORITY_LABELS[priority] },
    assigneeId: { label: 'Assignee', text: assigneeName },
    dueDate: { label: 'Due date', text: dueDate ? formatDayWithWeekday(dueDate, today) : 'None' },
    estimateHours: { label: 'Estimate', text: estimateHours ? formatHours(estimateHours) : 'None' },
  };

  return (
    <Card role="group" aria-label="Their changes" stripe="amber" style={styles.card}>
      <AppText variant="smallStrong">Saved while you were editing</AppText>
      {currentItem.stateId !== openedItem.stateId && (
        <View style={styles.state}>
          <AppText variant="meta" color="faint">
            State
          </AppText>
          <StateBadge item={currentItem} />
        </View>
      )}
      {changedFields.map(name => (
        <View key={name}>
          <AppText variant="meta" color="faint">
            {rows[name].label}
          </AppText>
          <AppText variant="small" selectable>
            {rows[name].text}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="faint">
        Applying your changes replaces only the fields that you edited.
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  state: { alignItems: 'flex-start', gap: 2 },
}));
