import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from '../../../src/theme';
import { PHONE_METRICS } from './phoneMetrics';

function Providers({ children }) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppThemeProvider scheme="light">{children}</AppThemeProvider>
    </SafeAreaProvider>
  );
}

export function renderWithTheme(element) {
  return render(element, { wrapper: Providers });
}

/** Runs a modal's enter or exit animation to its end. Requires Jest's fake timers. */
export async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
