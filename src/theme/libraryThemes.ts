import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme as DefaultPaperTheme, type MD3Theme } from 'react-native-paper';
import type { AppTheme } from './tokens';

export function getNavigationTheme({ scheme, colors, tones }: AppTheme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.brand.text,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: tones.red.text,
    },
  };
}

/** Both schemes extend the default theme: importing `MD3DarkTheme` bundles all of Paper. */
export function getPaperTheme({ scheme, colors, tones }: AppTheme): MD3Theme {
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
