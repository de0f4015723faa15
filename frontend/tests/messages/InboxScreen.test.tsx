import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { InboxScreen } from '../../src/screens/inbox/InboxScreen';
import type { Schemas } from '../../src/shared/api/types';
import { device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { createInboxRow } from './support';

async function renderInbox(items: Schemas['InboxRow'][]) {
  const search = stubRoute('post', '/inbox/search', { items, nextCursor: null });
  const { onNavigate } = await renderWithProviders(<InboxScreen />, { role: 'doctor' });
  await screen.findByText(items[0]!.fullName);
  return { search, onNavigate };
}

function typeSearchTerm(term: string) {
  fireEvent.changeText(screen.getByLabelText('Search your patients'), term);
}

test('unread threads are listed apart from everyone else', async () => {
  await renderInbox([createInboxRow(1, { unreadCount: 3 }), createInboxRow(2)]);

  expect(screen.getByText('Unread')).toBeOnTheScreen();
  expect(screen.getByText('Everyone else')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Patient 1, 3 unread messages/ })).toBeOnTheScreen();
});

test('a row opens its thread', async () => {
  const { onNavigate } = await renderInbox([createInboxRow(1)]);

  fireEvent.press(screen.getByText('Patient 1'));

  expect(onNavigate).toHaveBeenCalledWith('Thread', { patientId: 'patient-1' });
});

test('a search without results says so', async () => {
  const { search } = await renderInbox([createInboxRow(1)]);
  search.mockReturnValue({ items: [], nextCursor: null });

  typeSearchTerm(' Zoë ');

  expect(await screen.findByText('No patients found')).toBeOnTheScreen();
  expect(search.mock.lastCall?.[0].body).toEqual({ term: 'Zoë', needsReply: false });
});

test('"Needs reply" asks the server for those threads', async () => {
  const { search } = await renderInbox([createInboxRow(1)]);
  search.mockReturnValue({ items: [], nextCursor: null });

  fireEvent.press(screen.getByRole('radio', { name: 'Needs reply' }));

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  expect(search.mock.lastCall?.[0].body).toEqual({ term: '', needsReply: true });
});

test('offline, a search filters the cached rows and ignores accents', async () => {
  await renderInbox([createInboxRow(1), createInboxRow(2, { fullName: 'Zoë Adler' })]);
  act(() => device.setConnected(false));

  typeSearchTerm('zoe');

  await waitFor(() => expect(screen.queryByText('Patient 1')).not.toBeOnTheScreen());
  expect(screen.getByText('Zoë Adler')).toBeOnTheScreen();
});

test('an Inbox of 1,500 patients mounts only the first rows', async () => {
  await renderInbox(Array.from({ length: 1_500 }, (_, index) => createInboxRow(index)));

  expect(screen.getAllByText(/^Patient \d+$/).length).toBeLessThan(40);
});
