import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

interface PickerFieldProps extends FieldProps {
  displayValue: string | undefined;
  placeholder: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that looks like a text input and opens a picker. */
export function PickerField({
  displayValue,
  placeholder,
  icon,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useInputStyles();
  const text = displayValue ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.box,
          Boolean(fieldProps.error) && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        <Text color={displayValue ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} color="textMuted" />
      </Touchable>
    </Field>
  );
}
