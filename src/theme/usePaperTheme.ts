import { memoize } from 'es-toolkit';
import { DefaultTheme as DefaultPaperTheme, type MD3Theme } from 'react-native-paper';
import { useAppTheme } from './AppThemeProvider';
import type { AppTheme } from './tokens';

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

const getPaperTheme = memoize(createPaperTheme);

/** The `theme` prop of a Paper component. A provider would load Paper before the first frame. */
export function usePaperTheme(): MD3Theme {
  return getPaperTheme(useAppTheme());
}
