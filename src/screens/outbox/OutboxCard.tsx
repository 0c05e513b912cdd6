import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { QueuedWrite } from '../../../domain/queuedWrites';
import { getWriteContent, getWriteTitle } from '../../../domain/queuedWriteText';
import { formatRecentTime } from '../../../domain/timeText';
import { ItemLabel } from '../../components/ItemLabel';
import { AppText, Card, IconCircle, Touchable, type IconName } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { OutboxEntry } from '../../store/outboxEntry';
import { selectIsOnline, selectToday } from '../../store/selectors/device';
import { selectProject } from '../../store/selectors/directory';
import { createThemedStyles } from '../../theme';
import { OutboxActions, type OutboxHandlers } from './OutboxActions';

const WRITE_ICONS: Record<QueuedWrite['kind'], IconName> = {
  sendMessage: 'chatbubble-outline',
  editMessage: 'chatbubble-outline',
  deleteMessage: 'trash-outline',
  addComment: 'document-text-outline',
  editComment: 'document-text-outline',
  deleteComment: 'trash-outline',
  updateItem: 'create-outline',
  setPin: 'bookmark-outline',
  logTime: 'time-outline',
  updateTimeEntry: 'time-outline',
  deleteTimeEntry: 'trash-outline',
};

function getStatusText({ status, failure }: OutboxEntry, isOnline: boolean): string | undefined {
  if (status === 'refused') {
    return failure?.message;
  }
  if (!isOnline) {
    return 'Sends when you are back online';
  }
  return status === 'postponed' ? 'Did not get through. Trying again shortly.' : 'Sending…';
}

export function OutboxCard({ entry, ...handlers }: { entry: OutboxEntry } & OutboxHandlers) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const isOnline = useAppSelector(selectIsOnline);
  const project = useAppSelector(state => selectProject(state, entry.projectId));
  const content = getWriteContent(entry.write, { project, today });
  const title = getWriteTitle(entry.write);
  const tone = entry.status === 'refused' ? 'red' : 'amber';

  return (
    <Card
      role="group"
      aria-label={`${title} on ${entry.itemKey}`}
      stripe={tone}
      style={styles.card}
    >
      <Touchable
        onPress={() => navigation.navigate('Item', { itemId: entry.itemId })}
        style={styles.heading}
      >
        <IconCircle icon={WRITE_ICONS[entry.write.kind]} tone={tone} size={36} />
        <View style={styles.flexible}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong" style={styles.flexible}>
              {title}
            </AppText>
            <AppText variant="meta" color="faint">
              {formatRecentTime(entry.queuedAt, today)}
            </AppText>
          </View>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            <ItemLabel itemKey={entry.itemKey} title={entry.itemTitle} />
          </AppText>
        </View>
      </Touchable>
      {content !== '' && (
        <View style={styles.content}>
          <AppText variant="small" selectable>
            {content}
          </AppText>
        </View>
      )}
      <View style={styles.footer}>
        <AppText variant="captionMedium" color={tone} style={styles.status}>
          {getStatusText(entry, isOnline)}
        </AppText>
        <OutboxActions entry={entry} content={content} {...handlers} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
  content: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  status: { flexGrow: 1, maxWidth: '100%', paddingVertical: 6 },
}));
