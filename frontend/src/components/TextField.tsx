import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { normalizeDigits } from '../shared/format/digits';
import { useTheme } from '../shared/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useInputStyles } from './useInputStyles';

const NUMERIC_KEYBOARDS: TextInputProps['keyboardType'][] = [
  'decimal-pad',
  'number-pad',
  'numbers-and-punctuation',
  'phone-pad',
];

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Text before the value, such as a currency symbol. */
  prefix?: string;
  /** Text after the value, such as a unit. */
  suffix?: string;
  icon?: IconName;
  /** Shows the length against `maxLength`. Defaults to true for a multiline field. */
  hasCounter?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  prefix,
  suffix,
  icon,
  multiline,
  hasCounter = multiline,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, maxFontScale } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, editable = true, keyboardType, inputMode } = inputProps;
  const isNumeric = inputMode === 'numeric' || NUMERIC_KEYBOARDS.includes(keyboardType);
  const counter =
    hasCounter && maxLength
      ? t('common.fields.counter', { length: value.length, maxLength })
      : undefined;

  return (
    <Field {...{ label, isLabelHidden, hint, error, style, counter }}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          !editable && styles.disabled,
        ]}
      >
        {prefix ? <Text color="textMuted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onChangeText={(text) => onChangeText?.(isNumeric ? normalizeDigits(text) : text)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
        {icon && <Icon name={icon} color="textMuted" />}
      </View>
    </Field>
  );
}
