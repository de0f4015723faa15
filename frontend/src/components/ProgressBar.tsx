import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, useTheme } from '../shared/theme';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
}

export function ProgressBar({ percent, label }: ProgressBarProps) {
  const { durations } = useTheme();
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durations.medium }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  track: {
    height: sizes.track,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
}));
