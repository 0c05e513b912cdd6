export { AppThemeProvider, DarkThemeScope, useAppTheme } from './AppThemeProvider';
export { createThemedStyles } from './createThemedStyles';
export { getNavigationTheme } from './navigationTheme';
export { useReducedMotion } from './ReducedMotionProvider';
export type { TextVariant, Tone } from './tokens';
export { usePaperTheme } from './usePaperTheme';
