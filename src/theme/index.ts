export { AppThemeProvider, DarkThemeScope, useAppTheme } from './AppThemeProvider';
export { createKeyedStyle, createThemedStyles } from './createThemedStyles';
export { getNavigationTheme } from './navigationTheme';
export { useReducedMotion } from './ReducedMotionProvider';
export type { AppTheme, TextVariant, Tone } from './tokens';
export { usePaperTheme } from './usePaperTheme';
