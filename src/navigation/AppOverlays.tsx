import { useMemo } from 'react';
import { AlertBanner } from '../components/AlertBanner';
import { FloatingMessages } from '../components/FloatingMessages';
import { ToastHost } from '../components/ToastHost';
import { useDestinations, type ContainerRef } from './useDestinations';

interface AppOverlaysProps {
  containerRef: ContainerRef;
  canNavigate: boolean;
}

/** Shows the alert banner and the toast, and opens what an alert, a toast or a link leads to. */
export function AppOverlays({ containerRef, canNavigate }: AppOverlaysProps) {
  const openDestination = useDestinations(containerRef, canNavigate);
  // A new element would update the message dock's context, above every screen.
  const messages = useMemo(
    () => (
      <>
        <AlertBanner onOpen={openDestination} />
        <ToastHost onOpen={openDestination} />
      </>
    ),
    [openDestination],
  );
  return <FloatingMessages>{messages}</FloatingMessages>;
}
