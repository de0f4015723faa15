import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NotificationPrompt } from '../../src/screens/notifications/NotificationPrompt';
import { queryClient } from '../../src/shared/api/queryClient';
import { usePushRegistration } from '../../src/shared/hooks/notifications';
import { signIn, signOut } from '../../src/shared/session/lifecycle';
import { adapters, device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { createSession, terminateApp } from '../support/app';
import { renderWithProviders } from '../support/render';

const DEVICE_TOKEN = { platform: 'ios', token: 'first' } as const;

function PromptWithRegistration() {
  usePushRegistration();
  return <NotificationPrompt />;
}

async function renderRegistration(permission: 'granted' | 'undetermined') {
  jest.mocked(adapters.notifications.getPermission).mockResolvedValue(permission);
  jest.mocked(adapters.notifications.getDeviceToken).mockResolvedValue(DEVICE_TOKEN);
  const register = stubRoute('put', '/me/push-token', undefined);
  await renderWithProviders(<PromptWithRegistration />);
  if (permission === 'granted') await waitFor(() => expect(register).toHaveBeenCalled());
  else await screen.findByRole('button', { name: 'Turn on' });
  return register;
}

test('the system does not ask for permission until the user has read why', async () => {
  await renderRegistration('undetermined');

  expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
});

test('turning notifications on registers the token', async () => {
  const register = await renderRegistration('undetermined');

  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(register.mock.lastCall?.[0].body).toEqual(DEVICE_TOKEN));
});

test('"Not now" hides the prompt, also after a restart', async () => {
  await renderRegistration('undetermined');
  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
  await waitFor(() => expect(screen.queryByText('Not now')).toBeNull());

  terminateApp();
  await renderWithProviders(<PromptWithRegistration />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryByText('Not now')).toBeNull();
});

test('a token that the system replaces is registered', async () => {
  const register = await renderRegistration('granted');

  device.events.deviceToken.emit({ platform: 'ios', token: 'second' });

  await waitFor(() => expect(register.mock.lastCall?.[0].body.token).toBe('second'));
});

test('a renewed session registers the token again', async () => {
  const register = await renderRegistration('granted');

  await act(() => signIn({ ...createSession('patient', { token: 'renewed' }), invitedName: null }));

  await waitFor(() => expect(register.mock.lastCall?.[0].token).toBe('renewed'));
});

test('signing out clears the notification tray', async () => {
  await renderRegistration('granted');

  await act(signOut);
  screen.unmount();

  expect(adapters.notifications.dismissAll).toHaveBeenCalled();
});
