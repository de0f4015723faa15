import { act, fireEvent, screen } from '@testing-library/react-native';
import { SosButton } from '../../src/components/SosButton';
import { EMERGENCY_NUMBERS, getRegionForTimeZone } from '../../src/screens/emergency/regions';
import { adapters, device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openSheet() {
  await renderWithProviders(<SosButton />, { role: null });
  pressButton(/^SOS/);
}

test.each([
  ['Europe/London', '999'],
  ['Asia/Calcutta', '112'],
  ['Europe/Dublin', '112'],
  ['America/Toronto', '911'],
  ['Pacific/Honolulu', '911'],
  ['Asia/Dubai', '998'],
  ['Australia/Perth', '000'],
  ['Pacific/Auckland', '111'],
  ['Asia/Tokyo', null],
  ['America/Sao_Paulo', null],
])('the emergency number for %s is %s', (timeZone, expected) => {
  expect(EMERGENCY_NUMBERS[getRegionForTimeZone(timeZone)]).toBe(expected);
});

test('calls the local number while signed out and offline', async () => {
  device.isConnected = false;
  await openSheet();

  pressButton('Call 999');

  expect(adapters.system.callPhoneNumber).toHaveBeenCalledWith('999');
});

test('changing the region changes the number', async () => {
  await openSheet();

  pressButton(/^Where you are now/);
  fireEvent.press(screen.getByRole('radio', { name: 'Australia' }));

  expect(screen.getByRole('button', { name: 'Call 000' })).toBeOnTheScreen();
});

async function chooseRegionAndClose(name: string) {
  await openSheet();
  pressButton(/^Where you are now/);
  fireEvent.press(screen.getByRole('radio', { name }));
  pressButton('Close');
}

test('the chosen region is remembered', async () => {
  await chooseRegionAndClose('Australia');

  pressButton(/^SOS/);

  expect(await screen.findByRole('button', { name: 'Call 000' })).toBeOnTheScreen();
});

test('the chosen region is ignored in another time zone', async () => {
  await chooseRegionAndClose('Australia');
  jest.mocked(adapters.device.getTimeZone).mockReturnValue('Asia/Dubai');

  await act(async () => pressButton(/^SOS/));

  expect(screen.getByRole('button', { name: 'Call 998' })).toBeOnTheScreen();
});

test('gives the general advice in an unlisted region', async () => {
  jest.mocked(adapters.device.getTimeZone).mockReturnValue('Africa/Lagos');

  await openSheet();

  expect(screen.getByText('Call your local emergency number')).toBeOnTheScreen();
});

test('keeps the clinic’s out-of-hours number after the connection drops', async () => {
  stubRoute('get', '/clinic', {
    name: 'Anara Clinic',
    address: '1 Example Street, London',
    timeZone: 'Europe/London',
    phone: '+44 20 7946 0000',
    outOfHoursPhone: '+44 20 7946 0999',
    supportEmail: 'help@anara.example',
    replyTime: 'within one working day',
    acceptsCardPayments: true,
  });
  await openSheet();
  await screen.findByText('+44 20 7946 0999');

  act(() => device.setConnected(false));
  pressButton(/out-of-hours/);

  expect(adapters.system.callPhoneNumber).toHaveBeenCalledWith('+44 20 7946 0999');
});

test('shows the number to dial when the device cannot call', async () => {
  jest.mocked(adapters.system.callPhoneNumber).mockRejectedValue(new Error('no dialer'));
  await openSheet();

  pressButton('Call 999');

  expect(await screen.findByText(/Dial 999 from any phone/)).toBeOnTheScreen();
});
