import { NavigationContext } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createStyles, useTheme } from '../shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsScreenFocused } from './useIsScreenFocused';

const TOAST_DURATION_MS = 4000;

interface Toast {
  message: string;
  kind: 'success' | 'error';
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

const useClearanceStore = create(() => ({ footerHeight: 0, tabBarHeight: 0 }));

/** Keeps toasts above this screen's footer and tab bar while it is focused. */
export function useToastClearance(footerHeight: number, tabBarHeight: number): void {
  const isInNavigator = use(NavigationContext) !== undefined;
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (isInNavigator && isFocused) useClearanceStore.setState({ footerHeight, tabBarHeight });
  }, [footerHeight, isFocused, isInNavigator, tabBarHeight]);
}

/** Shows and announces a short message, replacing the current one. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
  void impactAsync(ImpactFeedbackStyle.Light);
}

function hideToast() {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const { durations, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const { footerHeight, tabBarHeight } = useClearanceStore();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  // The tab bar's height includes the inset. The keyboard covers both, but not the footer.
  const coveredHeight = Math.max(tabBarHeight, insets.bottom);
  const bottom = coveredHeight + footerHeight + spacing.md;
  return (
    <KeyboardStickyView
      pointerEvents="none"
      offset={{ opened: coveredHeight }}
      style={[styles.container, { bottom }]}
    >
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInDown.duration(durations.medium)}
          exiting={FadeOut.duration(durations.short)}
          style={styles.toast}
        >
          <Icon
            name={toast.kind === 'error' ? 'alert-circle-outline' : 'check-circle-outline'}
            size="sm"
            color="background"
          />
          <Text variant="labelStrong" color="background" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
}));
