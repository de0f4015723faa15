import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { cacheListItem, useDeletableRecord } from './records';
import { usePagedQuery } from './usePagedQuery';
import { usePatientMutation } from './usePatientMutation';

export type Invoice = Schemas['InvoiceResponse'];

/** A fallback for a missed socket event while a payment awaits its confirmation. */
const CONFIRMATION_POLL_INTERVAL_MS = 10_000;

function getInvoiceQueryKey(invoiceId: string) {
  return queryKeys.record('invoice', invoiceId);
}

function getListQueryKey(patientId: string) {
  return queryKeys.patient(patientId, 'invoices');
}

export function isConfirmingPayment(invoice: Invoice | undefined): boolean {
  return invoice?.status === 'issued' && invoice.paymentState === 'confirming';
}

function cacheInvoice(invoice: Invoice): Invoice {
  queryClient.setQueryData(getInvoiceQueryKey(invoice.id), invoice);
  return invoice;
}

/** Replaces the cached outcome of an earlier attempt, which a refetch may be unable to do. */
export function cachePaymentState(invoiceId: string, paymentState: Invoice['paymentState']): void {
  queryClient.setQueryData<Invoice>(
    getInvoiceQueryKey(invoiceId),
    (invoice) => invoice && { ...invoice, paymentState, declineReason: null },
  );
}

export function useInvoicesQuery(patientId: string) {
  return usePagedQuery({
    queryKey: getListQueryKey(patientId),
    fetchPage: ({ cursor, signal }) =>
      sendRequest('get', '/patients/{patientId}/invoices', {
        path: { patientId },
        query: { cursor },
        signal,
      }),
  });
}

/** The patient's issued invoices, as one total per currency. */
export function useUnpaidTotalsQuery(patientId: string) {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'unpaidTotals'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/unpaid-totals', { path: { patientId }, signal }),
  });
}

export function cacheListedInvoice(invoice: Invoice): void {
  cacheListItem(getInvoiceQueryKey(invoice.id), getListQueryKey(invoice.patientId), invoice);
}

/** The invoice's `query`, and the `deletion` that a draft allows. */
export function useInvoice(invoiceId: string) {
  const path = { invoiceId };
  return useDeletableRecord<Invoice>(
    {
      queryKey: getInvoiceQueryKey(invoiceId),
      queryFn: ({ signal }) => sendRequest('get', '/invoices/{invoiceId}', { path, signal }),
      refetchInterval: ({ state }) =>
        isConfirmingPayment(state.data) && CONFIRMATION_POLL_INTERVAL_MS,
    },
    () => sendRequest('delete', '/invoices/{invoiceId}', { path }),
  );
}

export function useSaveDraftMutation(patientId: string, invoiceId: string) {
  return usePatientMutation(patientId, (body: Schemas['InvoiceDraft']) =>
    sendRequest('put', '/patients/{patientId}/invoices/{invoiceId}', {
      path: { patientId, invoiceId },
      body,
    }).then(cacheInvoice),
  );
}

export function useIssueInvoiceMutation({ id: invoiceId, patientId }: Invoice) {
  return usePatientMutation(patientId, () =>
    sendRequest('post', '/invoices/{invoiceId}/issue', { path: { invoiceId } }).then(cacheInvoice),
  );
}

export function useVoidInvoiceMutation({ id: invoiceId, patientId }: Invoice) {
  return usePatientMutation(patientId, (reason: string) =>
    sendRequest('post', '/invoices/{invoiceId}/void', {
      path: { invoiceId },
      body: { reason },
    }).then(cacheInvoice),
  );
}

export function useResolveExceptionMutation({ id: invoiceId, patientId }: Invoice) {
  return usePatientMutation(patientId, (paymentId: string) =>
    sendRequest('post', '/invoices/{invoiceId}/resolve-exception', {
      path: { invoiceId },
      body: { paymentId },
    }).then(cacheInvoice),
  );
}
