import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../shared/hooks/useIsOnline';
import { createStyles, useTheme, type ColorName } from '../shared/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.primary,
  text: { foreground: 'primary', background: 'transparent' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerSoft: TONES.danger,
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  /** Left out at a large text size, where the label needs its width. */
  icon?: IconName;
  /** Shows a spinner and ignores presses. A button that passes it also ignores a double tap. */
  busy?: boolean;
  disabled?: boolean;
  /** Shown under the button while it is disabled. */
  disabledReason?: string;
  /** Called for a press on the disabled button, for example to show what is missing. */
  onDisabledPress?: () => void;
  /** Disables the button, with the reason, while the app is offline. */
  requiresConnection?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'regular',
  icon,
  busy,
  disabled = false,
  disabledReason,
  onDisabledPress,
  requiresConnection = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const isMissingConnection = requiresConnection && !isOnline && !busy;
  const isDisabled = disabled || isMissingConnection;
  const reason = isMissingConnection ? t('common.offline.actionReason') : disabledReason;
  const { foreground, background } = VARIANTS[variant];
  const isHandlingPress = useRef(false);

  // `busy` arrives late: a form validates asynchronously, and a mutation renders from a timer.
  function handlePress() {
    if (busy || isHandlingPress.current) return;
    const result = Promise.resolve(onPress());
    if (busy === undefined) return;
    isHandlingPress.current = true;
    void result.finally(() => setTimeout(() => (isHandlingPress.current = false)));
  }

  const button = (
    <Touchable
      aria-label={accessibleName}
      aria-busy={busy}
      accessibilityHint={isDisabled ? reason : undefined}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !busy && !isLargeText && <Icon name={icon} size="sm" color={foreground} />}
      <Text
        variant={size === 'small' ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.container, style]}>
      {isDisabled && onDisabledPress ? (
        <Pressable accessible={false} tabIndex={-1} onPress={onDisabledPress}>
          {button}
        </Pressable>
      ) : (
        button
      )}
      {isDisabled && reason ? (
        <Text variant="caption" color="textMuted" align="center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ opacity, radii, sizes, spacing }) => ({
  container: { gap: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    // A pill on one line. A label that wraps keeps straight sides.
    borderRadius: radii.sheet,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { opacity: opacity.disabled, pointerEvents: 'none' },
  label: { flexShrink: 1 },
}));
