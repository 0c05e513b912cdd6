import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ReducedMotionProvider } from './ReducedMotionProvider';
import { themes, type AppTheme, type ColorScheme } from './tokens';

const AppThemeContext = createContext(themes.light);

interface AppThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function AppThemeProvider({ scheme, children }: AppThemeProviderProps) {
  const theme = themes[scheme];

  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </AppThemeContext>
  );
}

/** Renders `children` in the dark theme, so that they stand out from a light page. */
export function DarkThemeScope({ children }: { children: ReactNode }) {
  return <AppThemeContext value={themes.dark}>{children}</AppThemeContext>;
}

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
