import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { createStyles, useTheme } from '../shared/theme';
import { Portal } from './Portal';
import { Text } from './Text';
import { useIsScreenFocused } from './useIsScreenFocused';

interface OverlayProps {
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal layer under sheets and dialogs. It is hidden while its screen is not focused. */
export function Overlay({ onDismiss, children }: OverlayProps) {
  const { durations } = useTheme();
  const styles = useStyles();
  const isVisible = useIsScreenFocused();
  const dismissOverlay = useEffectEvent(onDismiss);

  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible]);

  return (
    <Portal isVisible={isVisible}>
      <View onAccessibilityEscape={onDismiss} style={styles.fill}>
        <Animated.View
          aria-hidden
          entering={FadeIn.duration(durations.medium)}
          exiting={FadeOut.duration(durations.short)}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        >
          <Pressable tabIndex={-1} onPress={onDismiss} style={styles.fill} />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

/** The heading of a sheet or dialog, which takes the screen reader's focus when it appears. */
export function OverlayTitle({ title }: { title: string }) {
  const { pinnedFontScale } = useTheme();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    // TalkBack leaves the hidden screen by itself; VoiceOver needs the event.
    if (Platform.OS === 'ios' && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }, []);

  return (
    <View ref={titleRef} accessible role="heading">
      <Text variant="heading" maxFontSizeMultiplier={pinnedFontScale}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
