import { useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** The part of the window's height that stays visible above the grid. */
const CALENDAR_FRACTION = 0.25;

/** Scrolls the slot grid into view, for a screen on which the calendar fills the viewport. */
export function useScrollToGrid() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const gridOffsetRef = useRef(0);
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  function onGridLayout(event: LayoutChangeEvent) {
    gridOffsetRef.current = event.nativeEvent.layout.y;
  }

  function scrollToGrid() {
    const y = Math.max(0, gridOffsetRef.current - height * CALENDAR_FRACTION);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return { scrollRef, onGridLayout, scrollToGrid };
}
