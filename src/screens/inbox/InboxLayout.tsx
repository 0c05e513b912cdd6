import type { PropsWithChildren } from 'react';
import { Screen, SegmentedControl } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { NavigateProps } from '../../navigation/routes';
import { selectConnectionStatus } from '../../store/selectors/connectionStatus';
import { inboxViewChanged, type InboxSegment } from '../../store/slices/inboxView';
import { createThemedStyles } from '../../theme';
import { InboxHeader } from './InboxHeader';
import { ViewChips } from './ViewChips';

const SEGMENTS = [
  { value: 'assigned', label: 'Assigned' },
  { value: 'shared', label: 'Shared with me' },
  { value: 'pinned', label: 'Pinned' },
] as const;

/** The inbox's header and controls, above the list in `children`. */
export function InboxLayout({ onNavigate, children }: PropsWithChildren<NavigateProps>) {
  const styles = useStyles();
  const hasStrip = useAppSelector(state => selectConnectionStatus(state) !== null);
  const dispatch = useAppDispatch();
  const segment = useAppSelector(state => state.inboxView.segment);

  return (
    <Screen hasBottomBar header={<InboxHeader segment={segment} onNavigate={onNavigate} />}>
      <SegmentedControl<InboxSegment>
        label="Inbox lists"
        options={SEGMENTS}
        value={segment}
        onChange={value => dispatch(inboxViewChanged({ segment: value }))}
        style={[
          styles.segments,
          hasStrip && styles.belowStrip,
          segment === 'pinned' && styles.aboveCards,
        ]}
      />
      {segment === 'assigned' && <ViewChips />}
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  belowStrip: { marginTop: spacing.md },
  aboveCards: { marginBottom: spacing.md },
}));
