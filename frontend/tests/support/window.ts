import { Dimensions } from 'react-native';

const DEFAULT_WINDOW = Dimensions.get('window');

/** Sets what `useWindowDimensions` returns. Call it before rendering; each test starts without it. */
export function setWindow(overrides: { width?: number; fontScale?: number } = {}) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...overrides } });
}
