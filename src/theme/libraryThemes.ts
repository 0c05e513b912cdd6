import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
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

export function getPaperTheme({ scheme, colors, tones }: AppTheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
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
      backdrop: colors.backdrop,
    },
  };
}
