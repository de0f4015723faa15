import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './option';
import { Row } from './Stack';

export interface ChipGroupProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Gives the chips equal widths on one line, as for Yes and No. */
  fill?: boolean;
  disabled?: boolean;
}

/** A single choice among a few short options. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  fill,
  disabled,
  ...fieldProps
}: ChipGroupProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} wrap={!fill}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            fill={fill}
            disabled={disabled}
          />
        ))}
      </Row>
    </Field>
  );
}
