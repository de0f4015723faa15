import { View } from 'react-native';
import { createStyles } from '../shared/theme';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

export interface ChoiceRowProps {
  role?: keyof typeof ICONS;
  label: string;
  description?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  error?: string;
}

/** A checkbox or a radio button with its label. */
export function ChoiceRow({
  role = 'checkbox',
  label,
  description,
  checked,
  onPress,
  disabled,
  error,
}: ChoiceRowProps) {
  const styles = useStyles();
  const uncheckedColor = error ? 'danger' : 'textMuted';
  return (
    <View>
      <Touchable
        role={role}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.row, disabled && styles.disabled]}
      >
        <Icon
          isInline
          name={ICONS[role][checked ? 'checked' : 'unchecked']}
          color={checked ? 'primary' : uncheckedColor}
        />
        <View style={styles.text}>
          <Text>{label}</Text>
          {description ? (
            <Text variant="label" color="textMuted">
              {description}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ opacity, sizes, spacing, typography }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
  },
  disabled: { opacity: opacity.disabled },
  text: { flex: 1, gap: spacing.xxs },
}));
