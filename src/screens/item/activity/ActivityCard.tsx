import { useState } from 'react';
import { View } from 'react-native';
import type { WorkItem } from '../../../../domain/models';
import { PAGE_SIZE } from '../../../../domain/page';
import { ItemLabel } from '../../../components/ItemLabel';
import { ShowEarlierButton } from '../../../components/ShowEarlierButton';
import { AppText, Button, Card, Sheet } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { useWatch } from '../../../hooks/useWatch';
import { selectActivity } from '../../../store/selectors/activity';
import { createThemedStyles } from '../../../theme';
import { ActivityPreview, ActivityPreviewPlaceholder } from './ActivityPreview';
import { ActivityTimeline } from './ActivityTimeline';

const PREVIEW_ROW_COUNT = 2;

export function ActivityCard({ item }: { item: WorkItem }) {
  const styles = useStyles();
  const [pageSize, setPageSize] = useState(PAGE_SIZE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useWatch({ name: 'activity', itemId: item.id, pageSize });
  const page = useAppSelector(state => selectActivity(state, item.id));
  const rows = page?.records ?? [];

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="smallStrong">
          Activity
        </AppText>
        {rows.length > 0 && (
          <Button
            variant="text"
            label={
              rows.length === 1 ? 'Show all' : `Show all ${rows.length}${page?.hasMore ? '+' : ''}`
            }
            onPress={() => setIsSheetOpen(true)}
            style={styles.showAll}
          />
        )}
      </View>
      {page ? (
        <ActivityPreview rows={rows.slice(0, PREVIEW_ROW_COUNT)} />
      ) : (
        // Each version of an item has one event.
        <ActivityPreviewPlaceholder rowCount={Math.min(item.version, PREVIEW_ROW_COUNT)} />
      )}
      <Sheet
        isVisible={isSheetOpen}
        title="Activity"
        subtitle={<ItemLabel itemKey={item.key} title={item.title} />}
        onClose={() => setIsSheetOpen(false)}
      >
        <ActivityTimeline rows={rows} />
        {page?.hasMore && (
          <ShowEarlierButton
            listName="activity"
            onPress={() => setPageSize(pageSize + PAGE_SIZE)}
          />
        )}
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  showAll: { flexShrink: 1, marginVertical: -spacing.md, marginRight: -spacing.md },
}));
