import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, useTheme } from '../shared/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so its touch target and its accessible name include the title. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const { durations, sizes } = useTheme();
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? sizes.switchThumb : 0, { duration: durations.short }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        accessory={
          <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, opacity, radii, sizes, spacing }) => ({
  track: {
    width: sizes.switchThumb * 2 + spacing.xs * 2,
    padding: spacing.xs - borderWidths.thick,
    borderWidth: borderWidths.thick,
    borderColor: colors.inputBorder,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: opacity.disabled },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
