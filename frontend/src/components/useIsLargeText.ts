import { useWindowDimensions } from 'react-native';
import { useTheme } from '../shared/theme';

/** True at a text size for which side-by-side content should be stacked. */
export function useIsLargeText(): boolean {
  const { compactFontScale } = useTheme();
  return useWindowDimensions().fontScale > compactFontScale;
}
