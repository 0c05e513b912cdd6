import { memo } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { FirstRows } from '../screens/inbox/FirstRows';
import { InboxLayout } from '../screens/inbox/InboxLayout';
import type { NavigateProps } from './routes';
import { TabButtons } from './TabBar';

/** The inbox and the tab bar without a navigator, which takes longer to load than they do to draw. */
export const FirstFrame = memo(function FirstFrameView({ onNavigate }: NavigateProps) {
  const segment = useAppSelector(state => state.inboxView.segment);
  return (
    <>
      <InboxLayout onNavigate={onNavigate}>
        {segment === 'assigned' && <FirstRows onNavigate={onNavigate} />}
      </InboxLayout>
      <TabButtons
        activeName="Inbox"
        onSelect={screen => onNavigate({ name: 'Tabs', params: { screen } })}
      />
    </>
  );
});
