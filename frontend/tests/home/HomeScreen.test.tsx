import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import type { Schemas } from '../../src/shared/api/types';
import { httpClient } from '../../src/shared/api/client';
import { queryClient } from '../../src/shared/api/queryClient';
import { queryKeys } from '../../src/shared/api/queryKeys';
import { adapters, device } from '../support/adapters';
import { createApiError, createNetworkError, stubRoute } from '../support/api';
import { terminateApp } from '../support/app';
import { renderWithProviders } from '../support/render';
import { createUpdate, RECORD_ID } from '../updates/fixtures';
import { createHome, intake } from './fixtures';

const appointment: Schemas['AppointmentResponse'] = {
  id: RECORD_ID,
  patientId: 'patient-1',
  doctorId: 'doctor-1',
  doctorName: 'Dr Helen Marsh',
  slotId: 'slot-1',
  start: '2999-01-14T10:00:00Z',
  end: '2999-01-14T10:30:00Z',
  mode: 'video',
  status: 'confirmed',
  notes: '',
  videoUrl: null,
  cancelledBy: null,
  cancellationReason: null,
  updatedAt: '2027-01-08T09:00:00Z',
};
const unpaidTotal: Schemas['UnpaidTotal'] = {
  currency: 'GBP',
  invoiceCount: 1,
  totalMinor: 45_000,
  earliestDueDate: '2020-03-03',
};

async function renderHome(overrides: Partial<Schemas['HomeResponse']> = {}) {
  stubRoute('get', '/home', createHome(overrides));
  jest.mocked(adapters.notifications.getPermission).mockResolvedValue('undetermined');
  const result = await renderWithProviders(<HomeScreen />);
  // The notification prompt is the last part to load.
  await screen.findByText('Not now');
  return result;
}

test.each([
  ['Settings', 'PatientSettings', undefined],
  ['Updates', 'Updates', undefined],
  [/Book an appointment/, 'BookAppointment', undefined],
  [/Your questionnaire/, 'Intake', undefined],
  [/Nothing unread/, 'Tabs', { screen: 'Messages' }],
  [/Nothing to pay/, 'Tabs', { screen: 'Billing' }],
])('%s opens %s', async (name, routeName, params) => {
  const { onNavigate } = await renderHome();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

test('the next appointment opens its detail', async () => {
  const { onNavigate } = await renderHome({ nextAppointment: appointment });

  fireEvent.press(screen.getByText('Video with Dr Helen Marsh'));

  expect(onNavigate).toHaveBeenCalledWith('Appointment', { appointmentId: RECORD_ID });
});

test('the next appointment is cached, so that its detail opens offline', async () => {
  await renderHome({ nextAppointment: appointment });

  expect(queryClient.getQueryData(queryKeys.record('appointment', RECORD_ID))).toEqual(appointment);
});

test('a patient without a doctor is told that a team is being arranged', async () => {
  await renderHome({ doctorName: null });

  expect(screen.getByText('Your care team is being arranged')).toBeOnTheScreen();
});

test.each([{ status: 'discharged' as const }, { deletionRequestedAt: '2027-01-08T09:00:00Z' }])(
  'booking is not offered with %j',
  async (overrides) => {
    await renderHome(overrides);

    expect(screen.queryByText('Book an appointment')).toBeNull();
  },
);

test.each([
  [{ percent: 0 }, 'Takes about 6 minutes'],
  [{ percent: 64, remainingQuestionCount: 1 }, 'About a minute to go'],
  [{ percent: 100 }, 'Ready to submit'],
  [{ percent: 100, status: 'submitted' as const }, 'Submitted'],
])('the questionnaire with %j says "%s"', async (progress, expectedText) => {
  await renderHome({ intake: { ...intake, ...progress } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an overdue invoice shows when it was due', async () => {
  await renderHome({ unpaidTotals: [unpaidTotal] });

  expect(screen.getByText('Was due on 3 Mar 2020')).toBeOnTheScreen();
});

test('amounts in two currencies are shown separately', async () => {
  await renderHome({ unpaidTotals: [unpaidTotal, { ...unpaidTotal, currency: 'INR' }] });

  expect(screen.getByText(/£450\.00\s₹450\.00/)).toBeOnTheScreen();
});

test('the bell names the number of unread updates', async () => {
  await renderHome({ unreadUpdateCount: 4 });

  expect(screen.getByRole('button', { name: 'Updates, 4 new' })).toBeOnTheScreen();
});

test('a post opens the feed, where its text is', async () => {
  const post = createUpdate({ link: { type: 'invoice', id: RECORD_ID } });
  const { onNavigate } = await renderHome({ latestUpdates: [post] });

  fireEvent.press(screen.getByText(post.title));

  expect(onNavigate).toHaveBeenCalledWith('Updates', undefined);
});

test('an event opens its item and is marked read', async () => {
  const markRead = stubRoute('post', '/patients/{patientId}/updates/read', undefined);
  const event = createUpdate({ isPost: false, link: { type: 'invoice', id: RECORD_ID } });
  const { onNavigate } = await renderHome({ latestUpdates: [event] });

  fireEvent.press(screen.getByText(event.title));

  expect(onNavigate).toHaveBeenCalledWith('Invoice', { invoiceId: RECORD_ID });
  await waitFor(() => expect(markRead.mock.lastCall?.[0].body).toEqual({ updateIds: [event.id] }));
});

test('Settings stays reachable when Home cannot load', async () => {
  stubRoute('get', '/home', createApiError(400, 'invalid_request'));
  await renderWithProviders(<HomeScreen />);

  await screen.findByText('We couldn’t load this');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('the greeting is left out while there is no name to greet', async () => {
  stubRoute('get', '/home', createApiError(400, 'invalid_request'));
  await renderWithProviders(<HomeScreen />);

  await screen.findByText('We couldn’t load this');

  expect(screen.queryByText(/^Good (morning|afternoon|evening)$/)).toBeNull();
});

test('a cold Home needs one request', async () => {
  const sendHttpRequest = jest.fn(httpClient.defaults.adapter as AxiosAdapter);
  httpClient.defaults.adapter = sendHttpRequest;

  await renderHome({ intake: { ...intake, status: 'submitted' }, nextAppointment: appointment });

  // The emergency sheet requests /clinic on every screen, and it is unanswered here.
  const urls = sendHttpRequest.mock.calls.map(([config]) => config.url);
  expect(urls.filter((url) => url !== '/clinic')).toEqual(['/home']);
});

test('a cached Home renders with no request awaited', async () => {
  await renderHome({ unreadMessageCount: 2 });
  await waitFor(() => expect(device.encryptedValues.get('query-cache')).toContain('Priya'));
  terminateApp();
  stubRoute('get', '/home', createNetworkError());

  await renderWithProviders(<HomeScreen />);

  expect(screen.getByText('2 unread')).toBeOnTheScreen();
  await screen.findByText('Not now');
});
