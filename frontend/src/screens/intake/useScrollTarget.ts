import { useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Scrolls a `Screen` to a nested view. `contentRef` must be the only child of the screen. */
export function useScrollTarget() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);

  function scrollToTarget() {
    if (!contentRef.current) return;
    targetRef.current?.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  }

  return { scrollRef, contentRef, targetRef, scrollToTarget };
}
