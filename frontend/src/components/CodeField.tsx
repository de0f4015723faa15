import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { normalizeDigits } from '../shared/format/digits';
import { createStyles, useTheme } from '../shared/theme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { useInputStyles } from './useInputStyles';

export const CODE_LENGTH = 6;

interface CodeFieldProps extends FieldProps {
  value: string;
  onChangeText: (digits: string) => void;
}

function extractCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One input drawn as a box per digit, so that paste and one-time-code autofill work. */
export function CodeField({ value, onChangeText, ...fieldProps }: CodeFieldProps) {
  const { colors, compactFontScale } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                isFocused && index === activeIndex && inputStyles.focused,
                Boolean(fieldProps.error) && inputStyles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={compactFontScale}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        {/* No maxLength: it would truncate a pasted "123 456" before the space is removed. */}
        <TextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={(text) => onChangeText(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.control + spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  // iOS delivers no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
}));
