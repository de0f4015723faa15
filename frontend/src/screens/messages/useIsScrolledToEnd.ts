import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Within this fraction of its height from the end, a list counts as scrolled to the end. */
export const END_THRESHOLD = 0.25;

/** Tracks a list that starts at its end. Spread `scrollProps` on that list. */
export function useIsScrolledToEnd() {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });

  function isEndVisible(): boolean {
    const { offset, contentHeight, viewportHeight } = metricsRef.current;
    return contentHeight - offset - viewportHeight <= viewportHeight * END_THRESHOLD;
  }

  // A resize can reveal the end without a scroll event, as when the keyboard closes. A resize that
  // hides the end is ignored, because the list then scrolls after it.
  function handleResize(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    if (isEndVisible()) setIsAtEnd(true);
  }

  const scrollProps = {
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      metricsRef.current = {
        offset: contentOffset.y,
        contentHeight: contentSize.height,
        viewportHeight: layoutMeasurement.height,
      };
      setIsAtEnd(isEndVisible());
    },
    onLayout: ({ nativeEvent }) => handleResize({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => handleResize({ contentHeight }),
  } satisfies ScrollViewProps;

  return { isAtEnd, scrollProps };
}
