import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useTheme } from '.';

/** Maps the current theme to React Navigation's, which colours screens during transitions. */
export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
  };
}
