import { memoize } from 'es-toolkit';
import { StyleSheet, type TextStyle } from 'react-native';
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

/** Returns a hook for one style out of many, such as a tone's. Each is built at its first use. */
export function createKeyedStyle<Key, Style extends TextStyle>(
  buildStyle: (theme: AppTheme, key: Key) => Style,
): (key: Key) => Style {
  const getStyleFactory = memoize((theme: AppTheme) =>
    memoize((key: Key) => StyleSheet.create({ style: buildStyle(theme, key) }).style),
  );

  return function useKeyedStyle(key) {
    return getStyleFactory(useAppTheme())(key);
  };
}
