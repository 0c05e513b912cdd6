import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState, Screen, StackHeader } from '../components/ui';

function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Screen header={navigation.canGoBack() && <StackHeader onBack={navigation.goBack} />}>
      <ErrorState
        message="This screen could not be shown. Your unsent work is safe."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout`: gives each screen its own error boundary. */
export function renderGuardedScreen({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
