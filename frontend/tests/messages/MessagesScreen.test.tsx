import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as MessageBubbleModule from '../../src/screens/messages/MessageBubble';
import { MessagesScreen } from '../../src/screens/messages/MessagesScreen';
import { setLocked } from '../../src/shared/stores/activity';
import { device } from '../support/adapters';
import { createApiError, stubRoute } from '../support/api';
import { terminateApp } from '../support/app';
import { renderWithProviders } from '../support/render';
import { createMessage, createMessages, FROM_DOCTOR, stubThread } from './support';

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
}

async function sendMessage(text: string) {
  typeMessage(text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

async function renderEmptyThread() {
  const routes = stubThread([]);
  await renderWithProviders(<MessagesScreen />);
  await screen.findByText('Write to your care team');
  return routes;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a reply shows its sender, their role and the emergency note', async () => {
  stubThread([createMessage(0, FROM_DOCTOR)]);

  await renderWithProviders(<MessagesScreen />);

  expect(await screen.findByText('Dr Helen Marsh · Doctor')).toBeOnTheScreen();
  expect(screen.getByText(/Not monitored for emergencies/)).toBeOnTheScreen();
});

test('a sent message appears once and leaves the composer empty', async () => {
  await renderEmptyThread();

  await sendMessage('  Can my partner join?  ');

  expect(await screen.findByRole('button', { name: /not read yet/ })).toBeOnTheScreen();
  expect(screen.getAllByText('Can my partner join?')).toHaveLength(1);
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test('a message written offline is marked as failed, then sent after a restart', async () => {
  const { send } = await renderEmptyThread();
  act(() => device.setConnected(false));
  await sendMessage('Written offline');
  terminateApp();
  await renderWithProviders(<MessagesScreen />);
  expect(await screen.findByText('Failed – retry')).toBeOnTheScreen();

  act(() => device.setConnected(true));

  expect(await screen.findByRole('button', { name: /not read yet/ })).toBeOnTheScreen();
  expect(send).toHaveBeenCalledTimes(1);
});

test('a refused message can be retried', async () => {
  const { send } = await renderEmptyThread();
  send.mockReturnValueOnce(createApiError(422, 'invalid_request'));
  await sendMessage('Refused at first');

  fireEvent.press(await screen.findByText('Failed – retry'));

  expect(await screen.findByRole('button', { name: /not read yet/ })).toBeOnTheScreen();
});

test('a refused message can be deleted', async () => {
  const { send } = await renderEmptyThread();
  send.mockReturnValue(createApiError(422, 'invalid_request'));
  await sendMessage('Refused');

  fireEvent.press(await screen.findByRole('button', { name: 'Delete unsent message' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Write to your care team')).toBeOnTheScreen();
});

test.each([
  [4_000, false],
  [4_001, true],
])('with %i characters, Send is disabled: %s', async (length, disabled) => {
  await renderEmptyThread();

  typeMessage('a'.repeat(length));

  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
});

test('the draft survives leaving the screen', async () => {
  await renderEmptyThread();
  typeMessage('Half a thought');

  terminateApp();
  await renderWithProviders(<MessagesScreen />);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('the ticks show who has read a message', async () => {
  stubThread([createMessage(0, { readBy: { 'doctor-1': '2027-01-04T10:00:00Z' } })]);
  await renderWithProviders(<MessagesScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /, read\./ }));

  expect(await screen.findByText(/^Read Mon 4 Jan/)).toBeOnTheScreen();
  expect(screen.getByText('Not read yet')).toBeOnTheScreen();
});

async function restartWithCachedReply() {
  const routes = stubThread([createMessage(0, FROM_DOCTOR)]);
  await renderWithProviders(<MessagesScreen />);
  await waitFor(() => expect(device.encryptedValues.get('query-cache')).toContain('Message 0'));
  terminateApp();
  routes.markRead.mockClear();
  return routes;
}

test('a cached thread renders with no request awaited', async () => {
  await restartWithCachedReply();
  stubRoute('get', '/patients/{patientId}/messages', () => new Promise(() => {}));

  await renderWithProviders(<MessagesScreen />);

  expect(await screen.findByText('Message 0')).toBeOnTheScreen();
});

test('a reply is marked read only once the app is unlocked', async () => {
  const { markRead } = await restartWithCachedReply();
  setLocked(true);
  await renderWithProviders(<MessagesScreen />);
  await screen.findByText('Message 0');
  expect(markRead).not.toHaveBeenCalled();

  act(() => setLocked(false));

  await waitFor(() => expect(markRead).toHaveBeenCalledTimes(1));
  expect(markRead.mock.calls[0]?.[0].body).toEqual({ sentAt: createMessage(0).sentAt });
});

test('a thread of 5,000 messages mounts only the latest rows', async () => {
  stubThread(createMessages(5_000), 5_000);

  await renderWithProviders(<MessagesScreen />);

  expect(await screen.findByText('Message 4999')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(40);
});

test('a keystroke renders no row', async () => {
  const renderBubble = jest.spyOn(MessageBubbleModule, 'MessageBubble');
  stubThread(createMessages(10));
  await renderWithProviders(<MessagesScreen />);
  await screen.findByText('Message 9');
  expect(renderBubble).toHaveBeenCalled();
  renderBubble.mockClear();

  typeMessage('a');

  expect(renderBubble).not.toHaveBeenCalled();
});
