import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { formatCurrency } from '../../shared/format/currency';
import type { Invoice } from '../../shared/hooks/billing';
import { useResumeAuthenticationMutation } from '../../shared/hooks/billingPayment';

/** Starts a payment, or continues the one that is waiting for 3-D Secure. */
export function PayButton({ invoice, onPay }: { invoice: Invoice; onPay: () => void }) {
  const { t } = useTranslation();
  const resume = useResumeAuthenticationMutation(invoice);

  if (invoice.paymentState !== 'authenticating') {
    const amount = formatCurrency(invoice.totalMinor, invoice.currency);
    return (
      <Button
        icon="credit-card-outline"
        label={t('billing.invoice.pay', { amount })}
        requiresConnection
        onPress={onPay}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={resume.error} />
      <Button
        icon="bank-outline"
        label={t('billing.payment.continueWithBank')}
        busy={resume.isPending}
        requiresConnection
        onPress={resume.mutate}
      />
    </>
  );
}
