import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { AlertBanner } from '../components/AlertBanner';
import { FloatingMessages } from '../components/FloatingMessages';
import { ToastHost } from '../components/ToastHost';
import { useAppSelector } from '../hooks/useStore';
import { AuthStack } from '../screens/auth/AuthStack';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import type { RootState } from '../store/rootReducer';
import { getNavigationTheme, useAppTheme } from '../theme';
import { MainStack } from './MainStack';
import { useDestinations } from './useDestinations';

function selectRootComponent({ session }: RootState) {
  if (session.status === 'signedOut') {
    return AuthStack;
  }
  if (session.status !== 'active' || !session.profile) {
    return LaunchScreen;
  }
  return session.profile.orgId === null ? OnboardingScreen : MainStack;
}

export function AppNavigator() {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);
  const RootComponent = useAppSelector(selectRootComponent);
  const { containerRef, openDestination, reportVisibleScreen } = useDestinations(
    RootComponent === MainStack,
  );

  return (
    <NavigationContainer
      ref={containerRef}
      onStateChange={reportVisibleScreen}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <RootComponent />
      <FloatingMessages>
        <AlertBanner onOpen={openDestination} />
        <ToastHost onOpen={openDestination} />
      </FloatingMessages>
    </NavigationContainer>
  );
}
