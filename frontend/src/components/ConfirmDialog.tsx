import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../shared/theme';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Overlay, OverlayTitle } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The request that `onConfirm` sends. It needs a connection, and keeps the dialog open. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  mutation,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { durations } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  function handleConfirm() {
    void impactAsync(ImpactFeedbackStyle.Light);
    return onConfirm();
  }

  function handleCancel() {
    if (!mutation?.isPending) onCancel();
  }

  return (
    <Overlay onDismiss={handleCancel}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <Animated.View
          role="alertdialog"
          aria-modal
          aria-label={title}
          entering={FadeIn.duration(durations.short)}
          exiting={FadeOut.duration(durations.short)}
          style={styles.dialog}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Stack gap="sm">
              <OverlayTitle title={title} />
              {message ? <Text color="textMuted">{message}</Text> : null}
            </Stack>
            {children}
            <ErrorBanner error={mutation?.error} />
            <Stack gap="sm">
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                busy={mutation?.isPending}
                requiresConnection={mutation !== undefined}
                onPress={handleConfirm}
              />
              <Button
                label={cancelLabel ?? t('common.actions.cancel')}
                variant="secondary"
                onPress={handleCancel}
              />
            </Stack>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { flex: 1, justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.xl,
    marginVertical: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
