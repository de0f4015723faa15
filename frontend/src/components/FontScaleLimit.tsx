import { createContext, use, type ReactNode } from 'react';
import { useTheme } from '../shared/theme';

const IsPinnedContext = createContext(false);

/** Limits the text size of content that does not scroll, so that it leaves room for what does. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return <IsPinnedContext value>{children}</IsPinnedContext>;
}

/** Returns the `maxFontSizeMultiplier` for text at this position in the tree. */
export function useMaxFontScale(): number {
  const { maxFontScale, pinnedFontScale } = useTheme();
  return use(IsPinnedContext) ? pinnedFontScale : maxFontScale;
}
