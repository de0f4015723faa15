import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { darkTheme, lightTheme, type Theme } from './tokens';

export type { ColorName, TextVariant, Theme } from './tokens';

// One Appearance subscription serves the app; `useColorScheme` would add one for every component.
const useColorSchemeStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useColorSchemeStore.setState({ colorScheme }));

/** Returns the theme that matches the system colour scheme. */
export function useTheme(): Theme {
  return useColorSchemeStore(({ colorScheme }) =>
    colorScheme === 'dark' ? darkTheme : lightTheme,
  );
}

/** Builds both style sheets once and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
