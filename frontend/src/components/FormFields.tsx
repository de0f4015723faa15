/** The fields bound to react-hook-form. A schema's error messages are shown as they are. */
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';
import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField, type TimeFieldProps } from './TimeField';

type FormFieldProps<Values extends FieldValues, Output, Props> = Omit<
  Props,
  'ref' | 'value' | 'checked' | 'error' | 'onChange' | 'onChangeText' | 'onBlur' | 'onPress'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText = (text) => text,
  ...props
}: FormFieldProps<Values, Output, TextFieldProps> & {
  /** Rewrites the text as it is typed, for example to group digits. */
  formatText?: (text: string) => string;
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(formatText(text))}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...props
}: FormFieldProps<Values, Output, Omit<DateFieldProps, 'onClear'>> & {
  /** Offers a button that sets the value to an empty string. */
  isClearable?: boolean;
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange('') : undefined}
      error={fieldState.error?.message}
    />
  );
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, TimeFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, SelectFieldProps<string>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, ChipGroupProps<string>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, Omit<ChoiceRowProps, 'role'>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceRow
      {...props}
      checked={field.value}
      onPress={() => field.onChange(!field.value)}
      error={fieldState.error?.message}
    />
  );
}
