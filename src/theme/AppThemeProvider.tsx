import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { createContext, useContext, useMemo, type ComponentProps, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { getPaperTheme } from './libraryThemes';
import { ReducedMotionProvider } from './ReducedMotionProvider';
import { themes, type AppTheme, type ColorScheme } from './tokens';

const AppThemeContext = createContext(themes.light);

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={name as IoniconsIconName} color={color} size={size} />
  ),
};

interface AppThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function AppThemeProvider({ scheme, children }: AppThemeProviderProps) {
  const theme = themes[scheme];
  const paperTheme = useMemo(() => getPaperTheme(theme), [theme]);

  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <ReducedMotionProvider>{children}</ReducedMotionProvider>
      </PaperProvider>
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
