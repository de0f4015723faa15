import { useMutation } from '@tanstack/react-query';
import { getAdapters } from '../adapterRegistry';
import { sendRequest } from '../api/client';
import { confirmCardPayment, type CardDetails } from '../api/paymentService';
import { invalidatePatientQueries } from '../api/queryClient';
import type { Schemas } from '../api/types';
import { cachePaymentState, type Invoice } from './billing';

type PaymentProgress = Schemas['PaymentProgress'];

/** `unknown` means that the card was sent and its outcome could not be retrieved. */
export interface PaymentOutcome {
  state: PaymentProgress['state'] | 'unknown';
  declineReason: string | null;
}

function refreshPayment(invoiceId: string): Promise<PaymentProgress> {
  return sendRequest('post', '/invoices/{invoiceId}/refresh-payment', { path: { invoiceId } });
}

/** Opens 3-D Secure if the payment needs it. How the browser closed says nothing of the outcome. */
async function authenticatePayment(
  invoiceId: string,
  progress: PaymentProgress,
): Promise<PaymentProgress> {
  if (!progress.authenticationUrl) return progress;
  await getAdapters().browser.openAuthSession(progress.authenticationUrl, progress.returnUrl);
  return refreshPayment(invoiceId);
}

async function submitCard(invoiceId: string, card: CardDetails): Promise<PaymentOutcome> {
  const session = await sendRequest('post', '/invoices/{invoiceId}/pay', { path: { invoiceId } });
  cachePaymentState(invoiceId, session.state);
  // Without a client secret, an earlier card is still being authenticated or confirmed.
  if (!session.clientSecret) return authenticatePayment(invoiceId, session);

  await confirmCardPayment(session, card);
  try {
    return await authenticatePayment(invoiceId, await refreshPayment(invoiceId));
  } catch {
    return { state: 'unknown', declineReason: null };
  }
}

/**
 * Pays by card, and settles once the invoice has been refetched. It is not a mutation, because the
 * mutation cache would hold the card.
 */
export async function payInvoice(invoice: Invoice, card: CardDetails): Promise<PaymentOutcome> {
  try {
    return await submitCard(invoice.id, card);
  } finally {
    await invalidatePatientQueries(invoice.patientId);
  }
}

/** Reopens the 3-D Secure page of a payment that the patient left unfinished. */
export function useResumeAuthenticationMutation(invoice: Invoice) {
  return useMutation({
    mutationFn: async () => authenticatePayment(invoice.id, await refreshPayment(invoice.id)),
    onSettled: () => invalidatePatientQueries(invoice.patientId),
  });
}
