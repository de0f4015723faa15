import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NotificationSettingsScreen } from '../../src/screens/notifications/NotificationSettingsScreen';
import { adapters, device } from '../support/adapters';
import { createApiError, stubRoute } from '../support/api';
import type { Role } from '../support/app';
import { renderWithProviders } from '../support/render';

async function renderSettings(role: Role = 'patient') {
  stubRoute('get', '/me/notification-settings', { disabledCategories: ['billing'] });
  await renderWithProviders(<NotificationSettingsScreen />, { role });
  await screen.findByText('Messages');
}

function getSwitch(name: RegExp) {
  return screen.getByRole('switch', { name });
}

test('a disabled category is shown as off', async () => {
  await renderSettings();

  expect(getSwitch(/Billing/)).not.toBeChecked();
  expect(getSwitch(/Messages/)).toBeChecked();
});

test('a toggle saves its own category', async () => {
  const toggle = stubRoute('put', '/me/notification-settings/{category}', undefined);
  await renderSettings();

  fireEvent.press(getSwitch(/Messages/));

  await waitFor(() =>
    expect(toggle.mock.lastCall?.[0]).toMatchObject({
      path: { category: 'messages' },
      body: { isEnabled: false },
    }),
  );
});

test('a toggle that cannot be saved reverts and says so', async () => {
  stubRoute('put', '/me/notification-settings/{category}', createApiError(500, 'internal_error'));
  await renderSettings();

  fireEvent.press(getSwitch(/Messages/));

  await screen.findByText('Something went wrong on our side. Please try again.');
  await waitFor(() => expect(getSwitch(/Messages/)).toBeChecked());
});

test.each([
  ['doctor', 2],
  ['coordinator', 1],
] as const)('a %s sees only the %i categories that they receive', async (role, expectedCount) => {
  await renderSettings(role);

  expect(screen.getAllByRole('switch')).toHaveLength(expectedCount);
});

test('a blocked permission leads to the system settings', async () => {
  jest.mocked(adapters.notifications.getPermission).mockResolvedValue('blocked');
  await renderSettings();

  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(adapters.system.openSettings).toHaveBeenCalled();
});

test('the permission is read again after a visit to the system settings', async () => {
  const getPermission = jest.mocked(adapters.notifications.getPermission);
  getPermission.mockResolvedValue('blocked');
  await renderSettings();

  act(() => device.setAppState('background'));
  getPermission.mockResolvedValue('granted');
  act(() => device.setAppState('active'));

  expect(await screen.findByText('Notifications are on for this phone')).toBeOnTheScreen();
});
