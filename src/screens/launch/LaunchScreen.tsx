import { useState } from 'react';
import { AppLogo } from '../../components/AppLogo';
import { EmptyState, Screen, Spinner } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasNetwork } from '../../store/selectors/device';
import { syncRequested } from '../../store/slices/connection';
import { sessionEnded } from '../../store/slices/session';
import { createThemedStyles } from '../../theme';

/** A normal launch ends sooner, and so shows nothing but the page colour. */
const SPINNER_DELAY_MS = 500;
const OFFLINE_TIMEOUT_MS = 1500;
const PROFILE_TIMEOUT_MS = 10_000;

/** Shown while a session is restored or cleared, and until a first profile has loaded. */
export function LaunchScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const isLoadingProfile = useAppSelector(state => state.session.status === 'active');
  const [mountedAt] = useState(Date.now);
  const [attemptStartedAt, setAttemptStartedAt] = useState(mountedAt);
  const now = useNow(SPINNER_DELAY_MS);
  const timeoutMs = hasNetwork ? PROFILE_TIMEOUT_MS : OFFLINE_TIMEOUT_MS;

  const retryLoading = () => {
    setAttemptStartedAt(Date.now());
    dispatch(syncRequested());
  };

  if (isLoadingProfile && now - attemptStartedAt >= timeoutMs) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title="Your account could not be loaded"
          message={
            hasNetwork
              ? 'The server is not answering. Intray keeps trying.'
              : 'There is no network. Intray carries on as soon as you are back online.'
          }
          action={{ label: 'Retry', onPress: retryLoading }}
          secondaryAction={{ label: 'Sign out', onPress: () => dispatch(sessionEnded(null)) }}
        />
      </Screen>
    );
  }
  return (
    <Screen contentStyle={styles.content}>
      {now - mountedAt >= SPINNER_DELAY_MS && (
        <>
          <AppLogo />
          <Spinner label="Loading" />
        </>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
}));
