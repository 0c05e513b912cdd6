import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { MessageDockProvider } from '../components/MessageDock';
import { useAppSelector } from '../hooks/useStore';
import { AuthStack } from '../screens/auth/AuthStack';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import type { RootState } from '../store/rootReducer';
import { getNavigationTheme, useAppTheme } from '../theme';
import { AppOverlays } from './AppOverlays';
import { createRouteAction } from './createDestinationAction';
import { MainStack } from './MainStack';
import type { StackRoute } from './routes';

function selectRootComponent(state: RootState) {
  const { status, profile } = state.session;
  if (status === 'signedOut') {
    return AuthStack;
  }
  if (status !== 'active' || !profile) {
    return LaunchScreen;
  }
  return profile.orgId === null ? OnboardingScreen : MainStack;
}

export function AppNavigator({ requestedRoute }: { requestedRoute: StackRoute | null }) {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);
  const containerRef = useNavigationContainerRef();
  const RootComponent = useAppSelector(selectRootComponent);

  useEffect(() => {
    if (requestedRoute && containerRef.isReady()) {
      containerRef.dispatch(createRouteAction(requestedRoute));
    }
  }, [containerRef, requestedRoute]);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <MessageDockProvider>
        <RootComponent />
        <AppOverlays containerRef={containerRef} canNavigate={RootComponent === MainStack} />
      </MessageDockProvider>
    </NavigationContainer>
  );
}
