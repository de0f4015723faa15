import { act, waitFor } from '@testing-library/react-native';
import { DeepLinkHandler } from '../../src/app/DeepLinkHandler';
import { parseUrlLink } from '../../src/shared/links';
import { signIn } from '../../src/shared/session/lifecycle';
import { setLocked } from '../../src/shared/stores/activity';
import { adapters, device } from '../support/adapters';
import { createSession, type Role } from '../support/app';
import { renderWithProviders } from '../support/render';
import { RECORD_ID } from '../updates/fixtures';

const INVOICE_PUSH = { type: 'invoice', id: RECORD_ID, recipientId: 'patient-1' };
const INVOICE_ROUTE = ['Invoice', { invoiceId: RECORD_ID }];

async function renderHandler(role: Role | null = 'patient') {
  return (await renderWithProviders(<DeepLinkHandler />, { role })).onNavigate;
}

function tapNotification(data: Record<string, unknown>) {
  return act(async () => device.events.notificationResponse.emit(data));
}

function signInAs(role: Role) {
  return act(() => signIn({ ...createSession(role), invitedName: null }));
}

test.each([
  ['patient', 'appointment', 'Appointment', { appointmentId: RECORD_ID }],
  ['patient', 'cycle', 'Tabs', { screen: 'Records', params: { segment: 'cycles' } }],
  ['patient', 'document', 'Document', { documentId: RECORD_ID }],
  ['patient', 'hormone_result', 'HormoneResult', { resultId: RECORD_ID }],
  ['patient', 'intake', 'Intake', undefined],
  ['patient', 'thread', 'Tabs', { screen: 'Messages' }],
  ['patient', 'update', 'Updates', undefined],
  ['doctor', 'appointment', 'Appointment', { appointmentId: RECORD_ID }],
  ['doctor', 'thread', 'Thread', { patientId: RECORD_ID }],
] as const)('for a %s, a notification of type %s opens %s', async (role, type, name, params) => {
  const onNavigate = await renderHandler(role);

  await tapNotification({ type, id: RECORD_ID, recipientId: `${role}-1` });

  expect(onNavigate.mock.calls).toEqual([[name, params]]);
});

test('a notification that launched the app opens its item', async () => {
  jest.mocked(adapters.notifications.consumeInitialResponse).mockResolvedValue(INVOICE_PUSH);

  const onNavigate = await renderHandler();

  await waitFor(() => expect(onNavigate.mock.calls).toEqual([INVOICE_ROUTE]));
});

test('a URL that launched the app opens its item', async () => {
  jest.mocked(adapters.links.getInitialUrl).mockResolvedValue(`anara://invoice/${RECORD_ID}`);

  const onNavigate = await renderHandler();

  await waitFor(() => expect(onNavigate.mock.calls).toEqual([INVOICE_ROUTE]));
});

test('a link waits until the app is unlocked', async () => {
  const onNavigate = await renderHandler();
  act(() => setLocked(true));
  await tapNotification(INVOICE_PUSH);
  expect(onNavigate).not.toHaveBeenCalled();

  act(() => setLocked(false));

  expect(onNavigate.mock.calls).toEqual([INVOICE_ROUTE]);
});

test('a link is not opened again at the next unlock', async () => {
  const onNavigate = await renderHandler();
  await tapNotification(INVOICE_PUSH);

  act(() => setLocked(true));
  act(() => setLocked(false));

  expect(onNavigate).toHaveBeenCalledTimes(1);
});

test('a link waits until sign-in', async () => {
  const onNavigate = await renderHandler(null);
  await tapNotification(INVOICE_PUSH);
  expect(onNavigate).not.toHaveBeenCalled();

  await signInAs('patient');

  expect(onNavigate.mock.calls).toEqual([INVOICE_ROUTE]);
});

test('a notification for another user is dropped', async () => {
  const onNavigate = await renderHandler(null);
  await tapNotification(INVOICE_PUSH);

  await signInAs('doctor');

  expect(onNavigate).not.toHaveBeenCalled();
});

test.each([
  'anara://',
  'anara://payment-return',
  'anara://invoice/not-an-id',
  `anara://unknown/${RECORD_ID}`,
])('%s is not a link', (url) => {
  expect(parseUrlLink(url)).toBeUndefined();
});
