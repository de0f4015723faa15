import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../adapters/DateTimePicker';
import type { DateTimePickerProps } from '../../src/shared/adapters';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const native = jest.requireMock('@react-native-community/datetimepicker');
const isIos = Platform.OS === 'ios';

function renderPicker(mode: DateTimePickerProps['mode'], value: string) {
  const props = {
    mode,
    value,
    accessibilityLabel: 'When',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  const view = render(<DateTimePicker {...props} />);
  const nativeOptions = (isIos ? native.default : native.DateTimePickerAndroid.open).mock
    .lastCall[0];
  return { props, view, nativeOptions };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['date', '1992-02-29'],
  ['time', '01:30'],
] as const)('the %s %s round-trips through the native picker', (mode, value) => {
  const { props, nativeOptions } = renderPicker(mode, value);

  nativeOptions.onValueChange({}, nativeOptions.value);

  expect(props.onChange).toHaveBeenCalledWith(value);
});

test('a choice closes the Android dialog and keeps the iOS wheel open', () => {
  const { props, nativeOptions } = renderPicker('date', '2027-01-10');

  nativeOptions.onValueChange({}, new Date(2027, 0, 11));

  expect(props.onClose).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('a new callback does not reopen the Android dialog', () => {
  const { props, view } = renderPicker('date', '2027-01-10');

  view.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

  expect(native.DateTimePickerAndroid.open).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('an Android dialog that fails to open closes the picker', () => {
  const { props, nativeOptions } = renderPicker('date', '2027-01-10');

  nativeOptions.onError?.(new Error('no activity'));

  expect(props.onClose).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
