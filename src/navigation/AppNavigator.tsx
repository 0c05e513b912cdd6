import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo } from 'react';
import { MessageDockProvider } from '../components/MessageDock';
import { useAppSelector } from '../hooks/useStore';
import { deferView } from '../screens/deferred/deferView';
import type { RootState } from '../store/rootReducer';
import { selectIsRestoringWork } from '../store/selectors/launchSnapshot';
import { getNavigationTheme, useAppTheme } from '../theme';
import { MainStack } from './MainStack';

const AppOverlays = deferView(views => views.AppOverlays);
const AuthStack = deferView(views => views.AuthStack);
const LaunchScreen = deferView(views => views.LaunchScreen);
const OnboardingScreen = deferView(views => views.OnboardingScreen);

function selectRootComponent(state: RootState) {
  const { status, profile } = state.session;
  if (status === 'signedOut') {
    return AuthStack;
  }
  if (selectIsRestoringWork(state)) {
    return MainStack;
  }
  if (status !== 'active' || !profile) {
    return LaunchScreen;
  }
  return profile.orgId === null ? OnboardingScreen : MainStack;
}

export function AppNavigator() {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);
  const containerRef = useNavigationContainerRef();
  const RootComponent = useAppSelector(selectRootComponent);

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
