import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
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
