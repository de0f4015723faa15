import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ThreadScreen } from '../../src/screens/messages/ThreadScreen';
import { useLiveUpdates } from '../../src/shared/hooks/useLiveUpdates';
import { setLocked } from '../../src/shared/stores/activity';
import { device } from '../support/adapters';
import { createApiError, stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { emitSocketEvent } from '../support/socket';
import { createMessage, createMessages, stubThread } from './support';

function LiveThreadScreen() {
  useLiveUpdates();
  return <ThreadScreen />;
}

async function renderThread(messages = createMessages(1)) {
  stubThread(messages);
  const result = await renderWithProviders(<LiveThreadScreen />, {
    role: 'doctor',
    params: { patientId: 'patient-1' },
  });
  await screen.findByText('Message 0');
  return result;
}

test('the header opens the patient record', async () => {
  const { onNavigate } = await renderThread();

  fireEvent.press(await screen.findByRole('button', { name: 'Open patient record' }));

  expect(onNavigate).toHaveBeenCalledWith('Patient', { patientId: 'patient-1' });
});

test('"No reply needed" names the last displayed message', async () => {
  stubRoute('get', '/patients/{patientId}/thread', {
    id: 'thread-1',
    patientId: 'patient-1',
    memberIds: [],
    lastMessageAt: createMessage(5).sentAt,
    unreadCount: 0,
    needsReply: true,
    readUntil: {},
  });
  const resolve = stubRoute('post', '/patients/{patientId}/messages/resolve', undefined);
  await renderThread(createMessages(2));

  fireEvent.press(await screen.findByRole('button', { name: 'No reply needed' }));

  await screen.findByText('Marked as no reply needed');
  expect(resolve.mock.calls[0]?.[0].body).toEqual({ sentAt: createMessage(1).sentAt });
});

test.each(['message:new', 'connect'] as const)('%s fetches the missed messages', async (event) => {
  const messages = createMessages(1);
  await renderThread(messages);
  messages.push(createMessage(1), createMessage(2));

  await emitSocketEvent(event, 'patient-1');

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Message \d$/)).toHaveLength(3);
});

test('a handover shows "No access" and removes the thread from the disk', async () => {
  await renderThread();
  await waitFor(() => expect(device.encryptedValues.get('query-cache')).toContain('Message 0'));
  stubRoute('get', '/patients/{patientId}', createApiError(403, 'no_access'));
  stubRoute('get', '/patients/{patientId}/messages', createApiError(403, 'no_access'));

  await emitSocketEvent('patient:update', 'patient-1');

  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
  await waitFor(() =>
    expect(device.encryptedValues.get('query-cache')).not.toMatch(/Message 0|Priya/),
  );
});

test.each(['patient:update', 'connect'] as const)(
  'after a handover, %s sends no request that the server would refuse',
  async (event) => {
    await renderThread();
    const refusal = createApiError(403, 'no_access');
    const getPatient = stubRoute('get', '/patients/{patientId}', refusal);
    const listMessages = stubRoute('get', '/patients/{patientId}/messages', refusal);
    stubRoute('post', '/me/patient-access', { patientIds: [] });

    await emitSocketEvent(event, 'patient-1');

    expect(await screen.findByText('No access')).toBeOnTheScreen();
    expect(getPatient).not.toHaveBeenCalled();
    expect(listMessages).not.toHaveBeenCalled();
  },
);

describe.each<[string, (isActive: boolean) => void]>([
  ['the background', (isActive) => device.setAppState(isActive ? 'active' : 'background')],
  ['the lock', (isActive) => setLocked(!isActive)],
  ['airplane mode', (isActive) => device.setConnected(isActive)],
])('resuming from %s', (_name, setActive) => {
  const HOUR_MS = 60 * 60 * 1_000;

  /** Returns the routes' stubs. The thread has a message that is not marked read yet. */
  async function resumeThread(assignedPatientIds: string[]) {
    await renderThread();
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    act(() => setActive(false));
    jest.setSystemTime(Date.now() + HOUR_MS);
    const routes = stubThread(createMessages(2));
    stubRoute('post', '/me/patient-access', { patientIds: assignedPatientIds });
    await act(async () => setActive(true));
    return routes;
  }

  test('sends no request about a patient who was handed over', async () => {
    const { list, markRead } = await resumeThread([]);

    expect(await screen.findByText('No access')).toBeOnTheScreen();
    expect(list).not.toHaveBeenCalled();
    expect(markRead).not.toHaveBeenCalled();
  });

  test('refetches a patient who is still assigned', async () => {
    await resumeThread(['patient-1']);

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });
});
