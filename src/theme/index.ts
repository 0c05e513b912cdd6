export { AppThemeProvider, useAppTheme } from './AppThemeProvider';
export { createThemedStyles } from './createThemedStyles';
export { getNavigationTheme } from './libraryThemes';
export type { AppTheme, ColorScheme, TextVariant, Tone, ToneColors } from './tokens';
