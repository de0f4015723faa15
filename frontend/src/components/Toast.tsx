import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createStyles, useTheme } from '../shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

interface Toast {
  message: string;
  kind: 'success' | 'error';
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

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
  const { durations, sizes, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  // Clears a tab bar with a footer button above it.
  const bottom = insets.bottom + sizes.control * 2 + spacing.xxl + spacing.md;
  return (
    <KeyboardStickyView
      pointerEvents="none"
      offset={{ opened: bottom - sizes.control * 2 }}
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
