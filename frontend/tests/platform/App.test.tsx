import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { queryClient } from '../../src/shared/api/queryClient';
import { queryKeys } from '../../src/shared/api/queryKeys';
import { navigationRef } from '../../src/shared/navigation';
import { signOut } from '../../src/shared/session/lifecycle';
import { adapters, device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { API_URL } from '../support/app';
import { patient } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { emitSocketEvent, getOpenSockets } from '../support/socket';

test.each([
  ['patient', 'Messages', 'Inbox'],
  ['doctor', 'Inbox', 'Messages'],
] as const)('a %s gets the %s tab and not %s', async (role, expectedTab, otherTab) => {
  await renderApp(role);

  expect(await screen.findByRole('tab', { name: expectedTab })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: otherTab })).not.toBeOnTheScreen();
});

test('signing out shows the welcome screen and closes the socket', async () => {
  await renderApp('patient');

  await act(signOut);

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(getOpenSockets()).toHaveLength(0);
});

test('the socket is closed in the background and opened again in the foreground', async () => {
  await renderApp('patient');

  act(() => device.setAppState('background'));
  expect(getOpenSockets()).toHaveLength(0);

  act(() => device.setAppState('active'));
  expect(getOpenSockets()).toHaveLength(1);
});

test('a handover that happened while the socket was closed evicts that patient', async () => {
  stubRoute('post', '/me/patient-access', { patientIds: ['patient-2'] });
  await renderApp('doctor');
  queryClient.setQueryData(queryKeys.patient('patient-1'), 'former patient');
  queryClient.setQueryData(queryKeys.patient('patient-2'), 'current patient');

  await emitSocketEvent('connect');

  await waitFor(() =>
    expect(queryClient.getQueryData(queryKeys.patient('patient-1'))).toBeUndefined(),
  );
  expect(queryClient.getQueryData(queryKeys.patient('patient-2'))).toBe('current patient');
});

test("a draft does not follow a link to another patient's thread", async () => {
  await renderApp('doctor');
  await act(async () => navigationRef.navigate('Thread', { patientId: 'patient-1' }));
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'For the first patient');

  await act(async () => navigationRef.navigate('Thread', { patientId: 'patient-2' }));

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test('only an edge swipe leaves the document viewer', async () => {
  await renderApp('patient');

  await act(async () => navigationRef.navigate('Document', { documentId: 'document-1' }));

  expect(navigationRef.getCurrentOptions()).toMatchObject({ fullScreenGestureEnabled: false });
});

test("the device's time zone is copied to the profile", async () => {
  const user = { ...patient, role: 'patient', email: '', createdAt: '', patient } as const;
  stubRoute('get', '/me', user);
  const updateProfile = stubRoute('patch', '/me', user);
  jest.mocked(adapters.device.getTimeZone).mockReturnValue('Asia/Calcutta');

  await renderApp('patient');

  await waitFor(() => expect(updateProfile).toHaveBeenCalled());
  expect(updateProfile.mock.calls[0]?.[0].body).toEqual({ timeZone: 'Asia/Calcutta' });
});

test('a storage failure at launch shows the error screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValue(new Error('keychain is locked'));

  render(<App adapters={adapters} apiUrl={API_URL} />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
