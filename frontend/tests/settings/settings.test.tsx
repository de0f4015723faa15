import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DevicesScreen } from '../../src/screens/settings/DevicesScreen';
import { ProfileScreen } from '../../src/screens/settings/ProfileScreen';
import { SettingsScreen } from '../../src/screens/settings/SettingsScreen';
import { enqueueMessage } from '../../src/shared/hooks/messages';
import { useSessionStore } from '../../src/shared/stores/session';
import { device } from '../support/adapters';
import { createApiError, stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { stubCurrentPatient } from './support';

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('Settings', () => {
  test('a patient sees their care team, including an unassigned role', async () => {
    stubCurrentPatient({ coordinator: null });

    await renderWithProviders(<SettingsScreen />);

    expect(await screen.findByText('Dr Helen Marsh')).toBeOnTheScreen();
    expect(screen.getByText('Being arranged')).toBeOnTheScreen();
  });

  test('staff have no export or deletion', async () => {
    await renderWithProviders(<SettingsScreen />, { role: 'doctor' });

    expect(screen.getByText('Signed-in devices')).toBeOnTheScreen();
    expect(screen.queryByText('Your data')).toBeNull();
  });

  test('signing out works offline, without a cached profile', async () => {
    device.isConnected = false;
    await renderWithProviders(<SettingsScreen />);

    pressButton('Sign out');
    pressButton('Sign out');

    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
  });

  test('signing out warns with the count of unsent items', async () => {
    device.isConnected = false;
    await renderWithProviders(<SettingsScreen />);
    for (const body of ['One', 'Two']) {
      await act(async () => enqueueMessage({ patientId: 'patient-1', body }));
    }

    pressButton('Sign out');

    expect(screen.getByText('2 items haven’t been sent')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  async function submitName(fullName: string) {
    stubCurrentPatient();
    await renderWithProviders(<ProfileScreen />);
    fireEvent.changeText(await screen.findByLabelText('Full name'), fullName);
    await act(async () => pressButton('Save changes'));
  }

  test('a blank name is refused beside its field', async () => {
    await submitName('  ');

    expect(await screen.findByText(/Enter your full name/)).toBeOnTheScreen();
  });

  test('a failed save keeps the typed name', async () => {
    const update = stubRoute('patch', '/me', createApiError(503, 'service_unavailable'));

    await submitName('Priya Menon');

    expect(await screen.findByText(/Anara is unavailable/)).toBeOnTheScreen();
    expect(update.mock.lastCall?.[0].body).toEqual({ fullName: 'Priya Menon', country: 'GB' });
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Priya Menon');
  });
});

test('another device is signed out and leaves the list', async () => {
  const signedInAt = '2027-01-04T09:00:00Z';
  let devices = [
    { sessionId: 'phone', deviceName: 'iPhone 15', signedInAt, isCurrent: true },
    { sessionId: 'tablet', deviceName: 'iPad', signedInAt, isCurrent: false },
  ];
  stubRoute('get', '/me/devices', () => devices);
  stubRoute('delete', '/me/devices/{sessionId}', ({ path }) => {
    devices = devices.filter(({ sessionId }) => sessionId !== path.sessionId);
    return undefined;
  });
  await renderWithProviders(<DevicesScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /Sign out iPad/ }));
  pressButton('Sign out');

  expect(await screen.findByText('iPhone 15')).toBeOnTheScreen();
  expect(screen.queryByText('iPad')).toBeNull();
});
