import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CodeField } from '../../src/components/CodeField';
import { DateField } from '../../src/components/DateField';
import { SelectField } from '../../src/components/SelectField';
import { SwitchRow } from '../../src/components/SwitchRow';
import { TextField } from '../../src/components/TextField';
import { COUNTRY_OPTIONS } from '../../src/shared/format/countries';
import { setLocked } from '../../src/shared/stores/activity';
import { renderWithProviders } from '../support/render';

test('DateField reports the picked date once', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<DateField label="Taken on" value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Taken on, Choose a date' }));
  fireEvent(screen.getByTestId('date-time-picker'), 'change', '2026-07-03');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['2026-07-03']]);
});

test('locking closes the picker where it is a system dialog', async () => {
  await renderWithProviders(<DateField label="Taken on" value={null} onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: /^Taken on/ }));

  act(() => setLocked(true));

  expect(screen.queryAllByTestId('date-time-picker')).toHaveLength(
    Platform.OS === 'android' ? 0 : 1,
  );
});

test('DateField opens its picker inside the allowed range', async () => {
  await renderWithProviders(
    <DateField label="Taken on" value={null} maximumDate="2020-05-01" onChange={jest.fn()} />,
  );

  fireEvent.press(screen.getByRole('button', { name: /^Taken on/ }));

  expect(screen.getByTestId('date-time-picker')).toHaveProp('value', '2020-05-01');
});

test.each([
  ['uae', 'United Arab Emirates', 'AE'],
  ['curacao', 'Curaçao', 'CW'],
])('SelectField finds "%s" as %s', async (searchText, name, expectedCode) => {
  const onChange = jest.fn();
  await renderWithProviders(
    <SelectField label="Country" options={COUNTRY_OPTIONS} value={null} onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Country, Choose' }));
  fireEvent.changeText(screen.getByLabelText('Search'), searchText);
  fireEvent.press(await screen.findByRole('radio', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedCode);
});

test('a press anywhere on a SwitchRow toggles it', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<SwitchRow title="Messages" value onChange={onChange} />);

  fireEvent.press(screen.getByText('Messages'));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('CodeField accepts Arabic-Indic digits', async () => {
  const onChangeText = jest.fn();
  await renderWithProviders(<CodeField label="Code" value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '٠١٢٣٤٩');

  expect(onChangeText).toHaveBeenCalledWith('012349');
});

test.each([
  [{ keyboardType: 'decimal-pad' }, '١٫٢', '1.2'],
  [{ keyboardType: 'number-pad' }, '२०१९', '2019'],
  [{ inputMode: 'numeric' }, '۰۴۰۳', '0403'],
  [{ keyboardType: 'default' }, '२०१९', '२०१९'],
] as const)('TextField with %j reports "%s" as "%s"', async (props, text, expectedText) => {
  const onChangeText = jest.fn();
  await renderWithProviders(<TextField label="Value" onChangeText={onChangeText} {...props} />);

  fireEvent.changeText(screen.getByLabelText('Value'), text);

  expect(onChangeText).toHaveBeenCalledWith(expectedText);
});
