import { useTranslation } from 'react-i18next';
import { createStyles } from '../shared/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

interface PickerFieldProps extends FieldProps {
  displayValue: string | undefined;
  placeholder: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that looks like a text input and opens a picker. */
export function PickerField({
  displayValue,
  placeholder,
  icon,
  disabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { label, error } = fieldProps;
  const text = displayValue ?? placeholder;

  return (
    <Field {...fieldProps}>
      <Row gap="xs">
        <Touchable
          aria-label={`${label}, ${text}`}
          disabled={disabled}
          onPress={onPress}
          style={[
            inputStyles.box,
            styles.box,
            Boolean(error) && inputStyles.invalid,
            disabled && inputStyles.disabled,
          ]}
        >
          <Text color={displayValue ? 'text' : 'textMuted'} style={styles.value}>
            {text}
          </Text>
          <Icon name={icon} color="textMuted" />
        </Touchable>
        {onClear && displayValue && !disabled ? (
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.fields.clear', { label })}
            onPress={onClear}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  box: { flex: 1 },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
