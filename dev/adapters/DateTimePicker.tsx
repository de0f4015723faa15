import type { DateTimePickerProps } from '@anara/frontend/src/shared/adapters';

/** Inline like the iOS wheel. Tests fill it through `getByTestId('date-time-picker')`. */
export function DateTimePicker(props: DateTimePickerProps) {
  return (
    <input
      data-testid="date-time-picker"
      type={props.mode}
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) props.onChange(target.value);
      }}
      style={{ colorScheme: 'light dark', font: '20px sans-serif', padding: 16, borderRadius: 12 }}
    />
  );
}
