import { createStyles } from '../shared/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` for an independent toggle, `radio` for one choice of several. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  /** Shares the row's width equally with its siblings. */
  fill?: boolean;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  icon,
  disabled,
  fill,
}: ChipProps) {
  const styles = useStyles();
  const foreground = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected && styles.selected,
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size="sm" color={foreground} />}
      <Text variant="labelStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, opacity, radii, sizes, spacing }) => ({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: borderWidths.thin,
    borderColor: colors.chipBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  fill: { flex: 1, paddingHorizontal: spacing.xs },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
