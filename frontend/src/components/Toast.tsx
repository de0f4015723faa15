import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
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

  // Below the header's first row, a toast covers neither the SOS button nor the keyboard's area.
  const top = insets.top + sizes.touchTarget + spacing.xxl;
  return (
    <View style={[styles.container, { top }]}>
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInUp.duration(durations.medium)}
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
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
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
