import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useAppTheme } from './AppThemeProvider';
import type { AppTheme } from './tokens';

/** Returns a `useStyles` hook. `buildStyles` runs once per theme, not once per component. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: AppTheme) => StyleSheet.create(buildStyles(theme)));

  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
