import type { Schemas } from '../../shared/api/types';
import { formatCurrency } from '../../shared/format/currency';
import { i18n } from '../../shared/i18n';

export type Charge = Schemas['ChargeResponse'];

const NETWORK_NAMES: Record<string, string> = {
  AmericanExpress: 'American Express',
  DinersClub: 'Diners Club',
};

/** A mismatched charge can be in any currency, and currencies differ in their decimal places. */
export function formatChargeAmount({ amountMinor, currency }: Charge): string {
  if (currency === 'GBP' || currency === 'INR') return formatCurrency(amountMinor, currency);
  const formatter = new Intl.NumberFormat('en-GB', { style: 'currency', currency });
  const { maximumFractionDigits = 2 } = formatter.resolvedOptions();
  return formatter.format(amountMinor / 10 ** maximumFractionDigits);
}

/** "Visa ending 4242" */
export function formatChargeCard({ cardNetwork, cardLast4 }: Charge): string {
  const network = cardNetwork
    ? (NETWORK_NAMES[cardNetwork] ?? cardNetwork)
    : i18n.t('billing.receipt.card');
  return cardLast4 ? i18n.t('billing.receipt.cardEnding', { network, last4: cardLast4 }) : network;
}
