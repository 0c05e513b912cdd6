import { useState } from 'react';
import { Screen, SegmentedControl } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectConnectionStatus } from '../../store/selectors/connectionStatus';
import { createThemedStyles } from '../../theme';
import { AssignedList } from './AssignedList';
import { InboxHeader } from './InboxHeader';
import { ItemActionsProvider } from './ItemActionsProvider';
import { PinnedList } from './PinnedList';
import { SEGMENTS, type Segment } from './segments';
import { SharedList } from './SharedList';
import { ViewChips } from './ViewChips';

export function InboxScreen() {
  const styles = useStyles();
  const hasStrip = useAppSelector(state => selectConnectionStatus(state) !== null);
  const [segment, setSegment] = useState<Segment>('assigned');

  return (
    <Screen hasBottomBar header={<InboxHeader segment={segment} />}>
      <SegmentedControl<Segment>
        label="Inbox lists"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
        style={[
          styles.segments,
          hasStrip && styles.belowStrip,
          segment === 'pinned' && styles.aboveCards,
        ]}
      />
      {segment === 'assigned' && <ViewChips />}
      <ItemActionsProvider>
        {segment === 'assigned' && <AssignedList />}
        {segment === 'shared' && <SharedList />}
        {segment === 'pinned' && <PinnedList />}
      </ItemActionsProvider>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  belowStrip: { marginTop: spacing.md },
  aboveCards: { marginBottom: spacing.md },
}));
