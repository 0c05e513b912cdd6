import { memo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OpenModalsProvider } from './components/ui/OpenModals';
import { AppNavigator } from './navigation/AppNavigator';
import type { StackRoute } from './navigation/routes';
import { PaperThemeProvider } from './theme';

export interface FullAppProps {
  /** The screen that the user asked for on the first frame. */
  requestedRoute: StackRoute | null;
}

export const FullApp = memo(function FullAppView({ requestedRoute }: FullAppProps) {
  return (
    <GestureHandlerRootView>
      <PaperThemeProvider>
        <OpenModalsProvider>
          <AppNavigator requestedRoute={requestedRoute} />
        </OpenModalsProvider>
      </PaperThemeProvider>
    </GestureHandlerRootView>
  );
});
