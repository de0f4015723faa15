import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '../../src/components/DateField';
import { SelectField } from '../../src/components/SelectField';
import { SwitchRow } from '../../src/components/SwitchRow';
import { COUNTRY_OPTIONS } from '../../src/shared/format/countries';
import { renderWithProviders } from '../support/render';

test('DateField reports the picked date once', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<DateField label="Taken on" value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Taken on, Choose a date' }));
  fireEvent(screen.getByTestId('date-time-picker'), 'change', '2026-07-03');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['2026-07-03']]);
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
