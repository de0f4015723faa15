import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useTheme } from '../shared/theme';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Scrolls to the focused input once the keyboard has shortened the sheet. Because the sheet
 * itself avoids the keyboard, `KeyboardAwareScrollView` would compensate a second time.
 */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps) {
  const labelClearance = useTheme().sizes.control;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - labelClearance) }),
      );
    });
    return () => subscription.remove();
  }, [labelClearance]);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
