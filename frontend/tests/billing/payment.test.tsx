import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { InvoiceScreen } from '../../src/screens/billing/InvoiceScreen';
import { paymentServiceClient } from '../../src/shared/api/paymentService';
import { invalidatePatientQueries, queryClient } from '../../src/shared/api/queryClient';
import type { Schemas } from '../../src/shared/api/types';
import { adapters } from '../support/adapters';
import { createApiError, createNetworkError, stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { CHARGE, CLINIC, INVOICE_ID, PATIENT_ID, stubInvoice } from './fixtures';

const CARD_NUMBER = '4242424242424242';
const PAY_BUTTON = { name: 'Pay £450.00' };
const SESSION: Schemas['PaymentSession'] = {
  paymentId: 'pay_1',
  state: 'open',
  declineReason: null,
  authenticationUrl: null,
  returnUrl: 'anara://payment-return',
  clientSecret: 'pay_1_secret_abc',
  serviceUrl: 'https://payments.anara.example',
  publishableKey: 'pk_test',
};

const sendToService = jest.fn<Promise<unknown>, [InternalAxiosRequestConfig]>();

function stubPay(overrides: Partial<Schemas['PaymentSession']> = {}) {
  return stubRoute('post', '/invoices/{invoiceId}/pay', { ...SESSION, ...overrides });
}

/** Stubs the outcome of the card, which the invoice also reports from then on. */
function stubOutcome(progress: Partial<Schemas['PaymentProgress']>) {
  return stubRoute('post', '/invoices/{invoiceId}/refresh-payment', () => {
    stubInvoice({ paymentState: progress.state, declineReason: progress.declineReason ?? null });
    return { ...SESSION, ...progress };
  });
}

function renderInvoice() {
  return renderWithProviders(<InvoiceScreen />, { params: { invoiceId: INVOICE_ID } });
}

async function submitCard(number = CARD_NUMBER) {
  const result = await renderInvoice();
  fireEvent.press(await screen.findByRole('button', PAY_BUTTON));
  const sheet = within(await screen.findByLabelText('Pay by card'));
  fireEvent.changeText(sheet.getByLabelText('Card number'), number);
  fireEvent.changeText(sheet.getByLabelText('Expiry'), `12/${new Date().getFullYear() + 2}`);
  fireEvent.changeText(sheet.getByLabelText('Security code'), '123');
  fireEvent.changeText(sheet.getByLabelText('Name on card'), 'Priya Nair');
  fireEvent.press(sheet.getByRole('button', PAY_BUTTON));
  return result;
}

beforeEach(() => {
  sendToService.mockReset().mockResolvedValue({});
  paymentServiceClient.defaults.adapter = async (config) => {
    const data = await sendToService(config);
    return { config, data, headers: {}, status: 200, statusText: '' };
  };
  stubRoute('get', '/clinic', CLINIC);
  stubInvoice();
  stubPay();
});

test('sends the card to the payment service without the session token', async () => {
  stubOutcome({ state: 'confirming' });

  await submitCard();
  await screen.findByText('Confirming payment');

  const [[request]] = sendToService.mock.calls as [[InternalAxiosRequestConfig]];
  expect(request.url).toBe('https://payments.anara.example/payments/pay_1/confirm');
  expect(request.data).toContain(CARD_NUMBER);
  expect(request.headers.has('Authorization')).toBe(false);
});

test('keeps the card out of API requests and caches', async () => {
  const pay = stubPay();
  const refresh = stubOutcome({ state: 'declined' });

  await submitCard();
  await screen.findByText('Your card was declined');

  const caches = [queryClient.getQueryCache().getAll(), queryClient.getMutationCache().getAll()];
  const cachedStates = caches.flat().map((entry) => entry.state);
  expect(JSON.stringify([pay.mock.calls, refresh.mock.calls, cachedStates])).not.toContain('4242');
});

test('sends nothing for a card number that fails its checksum', async () => {
  const pay = stubPay();

  await submitCard('4242424242424241');

  expect(await screen.findByText('Check the long number on your card.')).toBeVisible();
  expect(pay).not.toHaveBeenCalled();
});

test('opens the receipt only once the server reports the invoice paid', async () => {
  stubOutcome({ state: 'confirming' });
  const { onNavigate } = await submitCard();
  await screen.findByText('Confirming payment');
  expect(onNavigate).not.toHaveBeenCalled();

  stubInvoice({ status: 'paid', paymentState: 'succeeded', receipt: CHARGE });
  await act(() => invalidatePatientQueries(PATIENT_ID));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Receipt', { invoiceId: INVOICE_ID }),
  );
});

test('shows the decline reason and keeps the typed card', async () => {
  stubOutcome({ state: 'declined', declineReason: 'Not enough funds' });

  await submitCard();

  expect(await screen.findByText('Your card was declined: not enough funds')).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242 4242 4242 4242');
});

test('does not resend the card after a timeout at the payment service', async () => {
  sendToService.mockRejectedValue(new AxiosError('timeout', AxiosError.ECONNABORTED));
  stubOutcome({ state: 'confirming' });

  await submitCard();

  expect(await screen.findByText('Confirming payment')).toBeOnTheScreen();
  expect(sendToService).toHaveBeenCalledTimes(1);
});

test('does not send a card while an earlier payment is being confirmed', async () => {
  stubRoute('post', '/invoices/{invoiceId}/pay', () => {
    stubInvoice({ paymentState: 'confirming' });
    return { ...SESSION, state: 'confirming' as const, clientSecret: null };
  });

  await submitCard();

  expect(await screen.findByText('Confirming payment')).toBeOnTheScreen();
  expect(sendToService).not.toHaveBeenCalled();
});

test('says that the outcome is unknown when it cannot be retrieved', async () => {
  stubRoute('post', '/invoices/{invoiceId}/refresh-payment', createNetworkError());

  await submitCard();

  expect(await screen.findByText('We couldn’t check your payment yet')).toBeOnTheScreen();
});

test('explains an unavailable payment service', async () => {
  stubRoute('post', '/invoices/{invoiceId}/pay', createApiError(503, 'payment_unavailable'));

  await submitCard();

  expect(await screen.findByText(/can’t reach the payment service/)).toBeOnTheScreen();
});

test('reopens an unfinished 3-D Secure check', async () => {
  const authenticationUrl = 'https://bank.example/challenge';
  stubInvoice({ paymentState: 'authenticating' });
  stubOutcome({ state: 'authenticating', authenticationUrl });
  await renderInvoice();

  fireEvent.press(await screen.findByRole('button', { name: 'Continue with your bank' }));

  await waitFor(() =>
    expect(adapters.browser.openAuthSession).toHaveBeenCalledWith(
      authenticationUrl,
      'anara://payment-return',
    ),
  );
});

test('shows the clinic’s contact details instead of Pay without a payment service', async () => {
  stubRoute('get', '/clinic', { ...CLINIC, acceptsCardPayments: false });

  await renderInvoice();

  expect(await screen.findByText(CLINIC.phone)).toBeOnTheScreen();
  expect(screen.queryByRole('button', PAY_BUTTON)).toBeNull();
});

test.each(['paid', 'void', 'failed'] as const)(
  'offers no payment for a %s invoice',
  async (status) => {
    stubInvoice({ status });

    await renderInvoice();

    await screen.findByText('Follow-up consultation');
    expect(screen.queryByRole('button', PAY_BUTTON)).toBeNull();
  },
);
