import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useMemo, type ComponentProps, type PropsWithChildren } from 'react';
import {
  DefaultTheme as DefaultPaperTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useAppTheme } from './AppThemeProvider';
import type { AppTheme } from './tokens';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={name as IoniconsIconName} color={color} size={size} />
  ),
};

/** Both schemes extend the default theme: importing `MD3DarkTheme` bundles all of Paper. */
function createPaperTheme({ scheme, colors, tones }: AppTheme): MD3Theme {
  return {
    ...DefaultPaperTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultPaperTheme.colors,
      primary: tones.brand.text,
      onPrimary: colors.onTone,
      primaryContainer: tones.brand.tint,
      onPrimaryContainer: tones.brand.text,
      error: tones.red.text,
      onError: colors.onTone,
      errorContainer: tones.red.tint,
      onErrorContainer: tones.red.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.line,
      onSurfaceVariant: colors.secondary,
      outline: colors.faint,
      outlineVariant: colors.line,
      surfaceDisabled: colors.recessed,
      onSurfaceDisabled: colors.faint,
      backdrop: colors.backdrop,
    },
  };
}

export function PaperThemeProvider({ children }: PropsWithChildren) {
  const theme = useAppTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
