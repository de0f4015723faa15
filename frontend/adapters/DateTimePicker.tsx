import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../src/shared/adapters';

function formatWallTime(date: Date, mode: DateTimePickerProps['mode']): string {
  const pad = (part: number) => String(part).padStart(2, '0');
  return mode === 'date'
    ? `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
    : `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

/** Converts wall time strings to and from the local `Date` values of the native pickers. */
function getNativeOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  // A time gets a fixed winter date, on which no clock change removes an hour.
  const wallTime = mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`;
  return {
    mode,
    value: new Date(wallTime),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(formatWallTime(date, mode)),
  };
}

function InlinePicker(props: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...getNativeOptions(props)}
      display="spinner"
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

/** Opens the dialog once. The library's component reopens it whenever a callback changes. */
function DialogPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const openDialog = useEffectEvent(() => {
    const options = getNativeOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      onValueChange(event, date) {
        options.onValueChange(event, date);
        props.onClose();
      },
      onDismiss: props.onClose,
      // Otherwise the picker stays mounted with no dialog, and its field cannot open it again.
      onError: props.onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
