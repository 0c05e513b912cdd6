import { useContext, useState } from 'react';
import { Screen, SegmentedControl } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectConnectionStatus } from '../../store/selectors/connectionStatus';
import { createThemedStyles } from '../../theme';
import { DeferredViewsContext } from '../deferred/deferView';
import { FirstRows } from './FirstRows';
import { InboxHeader } from './InboxHeader';
import { SEGMENTS, type Segment } from './segments';
import { ViewChips } from './ViewChips';

export function InboxScreen() {
  const styles = useStyles();
  const hasStrip = useAppSelector(state => selectConnectionStatus(state) !== null);
  const [segment, setSegment] = useState<Segment>('assigned');
  const deferredViews = useContext(DeferredViewsContext);
  // Replacing a card under a finger would lose the tap.
  const [areFirstRowsTouched, setAreFirstRowsTouched] = useState(false);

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
      {deferredViews && !areFirstRowsTouched ? (
        <deferredViews.SegmentList segment={segment} />
      ) : (
        segment === 'assigned' && <FirstRows onTouchChange={setAreFirstRowsTouched} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  belowStrip: { marginTop: spacing.md },
  aboveCards: { marginBottom: spacing.md },
}));
