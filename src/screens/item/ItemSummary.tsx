import { memo } from 'react';
import { View } from 'react-native';
import type { Project, WorkItem } from '../../../domain/models';
import { AppText, Notice } from '../../components/ui';
import { createThemedStyles } from '../../theme';
import { ActivityCard } from './activity/ActivityCard';
import { AssigneeCard } from './AssigneeCard';
import { FieldTiles } from './fields/FieldTiles';
import { ItemDescription } from './ItemDescription';
import { RejectionCard } from './RejectionCard';

/** A longer title is set in smaller type, so that it does not fill a small screen. */
const LONG_TITLE_LENGTH = 100;

interface ItemSummaryProps {
  item: WorkItem;
  project: Project;
  onReject(): void;
}

/** Everything above the tabs. */
export const ItemSummary = memo(function ItemSummaryView({
  item,
  project,
  onReject,
}: ItemSummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {project.archived && (
        <Notice
          icon="archive"
          title="Archived"
          message={`This item can change again once a lead restores ${project.name}.`}
        />
      )}
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant={item.title.length > LONG_TITLE_LENGTH ? 'cardTitle' : 'title'}
          selectable
        >
          {item.title}
        </AppText>
        {item.description !== '' && <ItemDescription text={item.description} />}
      </View>
      {item.rejection && <RejectionCard rejection={item.rejection} />}
      <FieldTiles item={item} project={project} onReject={onReject} />
      <AssigneeCard item={item} />
      <ActivityCard item={item} />
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.sm, padding: spacing.lg, paddingBottom: 2 },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
}));
