import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { PaymentOutcome } from '../../shared/hooks/billingPayment';

/** The reason continues a sentence. An initial acronym, as in "CVC declined", keeps its case. */
function formatReason(reason: string): string {
  return reason.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase());
}

export function DeclineBanner({ reason }: { reason: string | null }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={
        reason
          ? t('billing.payment.declinedWithReason', { reason: formatReason(reason) })
          : t('billing.payment.declined')
      }
      message={t('billing.payment.declinedMessage')}
    />
  );
}

/** Explains an attempt that left the invoice unpaid. */
export function PaymentOutcomeBanner({ outcome }: { outcome: PaymentOutcome }) {
  const { t } = useTranslation();
  if (outcome.state === 'declined') return <DeclineBanner reason={outcome.declineReason} />;
  const kind = outcome.state === 'unknown' ? 'unknown' : 'incomplete';
  return (
    <Banner
      tone="danger"
      title={t(`billing.payment.${kind}Title`)}
      message={t(`billing.payment.${kind}Message`)}
    />
  );
}
