import type { Schemas } from '../../shared/api/types';
import { formatCurrency } from '../../shared/format/currency';

export type UnpaidTotal = Schemas['UnpaidTotal'];

/** One line per currency, because currencies are never added together. */
export function formatUnpaidAmounts(totals: UnpaidTotal[]): string {
  return totals.map(({ totalMinor, currency }) => formatCurrency(totalMinor, currency)).join('\n');
}

export function countUnpaidInvoices(totals: UnpaidTotal[]): number {
  return totals.reduce((sum, total) => sum + total.invoiceCount, 0);
}
