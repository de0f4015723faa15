import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../shared/format/dateTime';
import { useToday } from '../../shared/hooks/useToday';
import { createStyles, useTheme } from '../../shared/theme';

interface DayButtonProps {
  date: string;
  label: string;
  isSelected: boolean;
  isHighlighted: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One day of a calendar row. It fills the width of its column. */
export function DayButton({
  date,
  label,
  isSelected,
  isHighlighted,
  disabled,
  onPress,
}: DayButtonProps) {
  const { compactFontScale } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const unselectedColor = isHighlighted ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          date === today && styles.today,
          isHighlighted && styles.highlighted,
          isSelected && styles.selected,
          disabled && styles.disabled,
        ]}
      >
        <Text
          variant={isHighlighted || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={compactFontScale}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, opacity, radii, sizes, spacing }) => ({
  target: {
    height: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  circle: {
    width: '100%',
    maxWidth: sizes.touchTarget - spacing.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  today: { borderWidth: borderWidths.thin, borderColor: colors.primary },
  highlighted: { backgroundColor: colors.primarySoft },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: opacity.disabled },
}));
