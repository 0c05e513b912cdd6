export { AppThemeProvider, DarkThemeScope, useAppTheme } from './AppThemeProvider';
export { createKeyedStyle, createThemedStyles } from './createThemedStyles';
export { getNavigationTheme } from './navigationTheme';
export { PaperThemeProvider } from './PaperThemeProvider';
export { useReducedMotion } from './ReducedMotionProvider';
export type { AppTheme, TextVariant, Tone } from './tokens';
