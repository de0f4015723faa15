import { View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels instead of sharing the parent's width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>) {
  const { compactFontScale } = useTheme();
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.equalWidth]}
          >
            <View style={[styles.pill, isCompact && styles.padded, isSelected && styles.selected]}>
              <Text
                variant="labelStrong"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={compactFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  equalWidth: { flex: 1 },
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  padded: { paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
