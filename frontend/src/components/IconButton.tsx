import { View } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../shared/theme';
import { Icon, type IconName } from './Icon';
import { TONES } from './tones';
import { Touchable } from './Touchable';

const VARIANTS = {
  neutral: { foreground: 'text', background: 'background' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.primary,
  plain: { foreground: 'textMuted', background: 'transparent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It must also convey what `hasDot` shows. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  hasDot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  disabled,
  hasDot,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, disabled && styles.disabled]}
    >
      <Icon name={icon} color={foreground} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: opacity.disabled },
  dot: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
