import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones, where decoration should give its width to the text. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
