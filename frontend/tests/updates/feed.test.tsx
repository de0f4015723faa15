import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PatientUpdatesScreen } from '../../src/screens/updates/PatientUpdatesScreen';
import { UpdatesScreen } from '../../src/screens/updates/UpdatesScreen';
import { queryClient } from '../../src/shared/api/queryClient';
import { queryKeys } from '../../src/shared/api/queryKeys';
import type { Schemas } from '../../src/shared/api/types';
import { setLocked } from '../../src/shared/stores/activity';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { createUpdate, RECORD_ID } from './fixtures';

const READ_AT = '2027-01-08T10:00:00Z';

function stubFeed(...items: Schemas['UpdateResponse'][]) {
  return stubRoute('get', '/patients/{patientId}/updates', { items, nextCursor: null });
}

function stubMarkRead() {
  return stubRoute('post', '/patients/{patientId}/updates/read', undefined);
}

function renderStaffFeed() {
  const params = { patientId: 'patient-1' };
  return renderWithProviders(<PatientUpdatesScreen />, { role: 'doctor', params });
}

test('opening the feed marks only its unread entries as read', async () => {
  stubFeed(createUpdate(), createUpdate({ id: 'update-2', readAt: READ_AT }));
  const markRead = stubMarkRead();

  await renderWithProviders(<UpdatesScreen />);

  await waitFor(() =>
    expect(markRead.mock.lastCall?.[0].body).toEqual({ updateIds: ['update-1'] }),
  );
});

test('an entry keeps its mark after it has been marked read', async () => {
  const feed = stubFeed(createUpdate());
  const readUpdate = createUpdate({ title: 'Refetched', readAt: READ_AT });
  stubMarkRead().mockImplementation(() => {
    feed.mockReturnValue({ items: [readUpdate], nextCursor: null });
    return undefined;
  });

  await renderWithProviders(<UpdatesScreen />);

  await screen.findByText('Refetched');
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('nothing is marked read while the app is locked', async () => {
  stubFeed();
  const markRead = stubMarkRead();
  await renderWithProviders(<UpdatesScreen />);
  await screen.findByText('No updates yet');

  act(() => {
    setLocked(true);
    queryClient.setQueryData(queryKeys.patient('patient-1', 'updates'), {
      pages: [{ items: [createUpdate()], nextCursor: null }],
      pageParams: [undefined],
    });
  });

  await screen.findByText('Your plan');
  expect(markRead).not.toHaveBeenCalled();
});

test('an event’s card opens its item', async () => {
  const link = { type: 'invoice', id: RECORD_ID } as const;
  stubFeed(createUpdate({ readAt: READ_AT, isPost: false, title: 'You have a new invoice', link }));
  const { onNavigate } = await renderWithProviders(<UpdatesScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /You have a new invoice/ }));

  expect(onNavigate).toHaveBeenCalledWith('Invoice', { invoiceId: RECORD_ID });
});

test('a post’s button opens its linked item', async () => {
  stubFeed(createUpdate({ readAt: READ_AT, link: { type: 'hormone_result', id: RECORD_ID } }));
  const { onNavigate } = await renderWithProviders(<UpdatesScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'View result' }));

  expect(onNavigate).toHaveBeenCalledWith('HormoneResult', { resultId: RECORD_ID });
});

test('the author withdraws a post after confirming', async () => {
  stubFeed(createUpdate());
  const withdraw = stubRoute('delete', '/updates/{updateId}', undefined);
  await renderStaffFeed();

  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw' }));
  await screen.findByText('Withdraw this update?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Withdraw' }).at(-1)!);

  await screen.findByText('Update withdrawn');
  expect(withdraw.mock.lastCall?.[0].path).toEqual({ updateId: 'update-1' });
});

test.each([{ authorId: 'coordinator-1' }, { isPost: false }])(
  'an entry with %j cannot be withdrawn',
  async (overrides) => {
    stubFeed(createUpdate(overrides));
    await renderStaffFeed();

    await screen.findByText('Your plan');

    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  },
);
