import { useEffect, useState, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import type { FullAppProps } from './FullApp';
import { useRetainedValue } from './hooks/useRetainedValue';
import { useAppSelector } from './hooks/useStore';
import { FirstFrame } from './navigation/FirstFrame';
import type { StackRoute } from './navigation/routes';
import { selectIsRestoringWork } from './store/selectors/launchSnapshot';
import { createThemedStyles } from './theme';
import { waitForNextFrame } from './waitForNextFrame';

export interface LaunchSequenceProps {
  /** Loads the rest of the app and starts syncing. */
  finishLaunch(): Promise<ComponentType<FullAppProps>>;
}

/** Shows the inbox from the launch snapshot, and replaces it with the full app once that loads. */
export function LaunchSequence({ finishLaunch }: LaunchSequenceProps) {
  const styles = useStyles();
  const snapshot = useRetainedValue(useAppSelector(state => state.launchSnapshot)).retainedValue;
  // The full app changes drafts and the outbox, so it waits until both have been read.
  const isRestoringWork = useAppSelector(selectIsRestoringWork);
  // Replacing a control under a finger would lose the tap.
  const [isTouched, setIsTouched] = useState(false);
  const [FullApp, setFullApp] = useState<ComponentType<FullAppProps> | null>(null);
  const [requestedRoute, setRequestedRoute] = useState<StackRoute | null>(null);
  const [isFullAppMounted, setIsFullAppMounted] = useState(false);
  const [isFullAppDrawn, setIsFullAppDrawn] = useState(false);
  const [launchError, setLaunchError] = useState<unknown>(null);

  // Never reset: a touch that starts while the full app renders is delivered after it has mounted.
  if (!isFullAppMounted && FullApp && !isRestoringWork && !isTouched) {
    setIsFullAppMounted(true);
  }

  useEffect(() => {
    void finishLaunch().then(component => setFullApp(() => component), setLaunchError);
  }, [finishLaunch]);

  // A native stack can attach its first screen one frame late, so the first frame covers that one.
  useEffect(() => {
    if (isFullAppMounted) {
      void waitForNextFrame().then(() => setIsFullAppDrawn(true));
    }
  }, [isFullAppMounted]);

  // Otherwise the first frame would remain, as an inbox that never syncs or responds.
  if (launchError) {
    throw launchError;
  }

  return (
    <>
      {isFullAppMounted && FullApp && <FullApp requestedRoute={requestedRoute} />}
      {!isFullAppDrawn && (
        <View
          testID="first-frame"
          aria-hidden={isFullAppMounted}
          onTouchStart={() => setIsTouched(true)}
          onTouchEnd={() => setIsTouched(false)}
          onTouchCancel={() => setIsTouched(false)}
          style={[StyleSheet.absoluteFill, styles.page, isFullAppMounted && styles.inert]}
        >
          {/* The snapshot is not validated. If it cannot be drawn, the full app still loads. */}
          <ErrorBoundary fallback={null}>
            {snapshot && <FirstFrame onNavigate={setRequestedRoute} />}
          </ErrorBoundary>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  inert: { pointerEvents: 'none' },
}));
