import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatDate } from '../../shared/format/dateTime';
import { isConfirmingPayment, type Invoice } from '../../shared/hooks/billing';
import { useSession } from '../../shared/stores/session';
import { formatChargeAmount } from './charges';
import { DeclineBanner } from './PaymentOutcomeBanner';

/** Explains the invoice's state where its badge is not enough. */
export function InvoiceNotices({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const isPatient = useSession().role === 'patient';
  const paymentState = isPatient && invoice.status === 'issued' ? invoice.paymentState : null;

  return (
    <>
      {invoice.status === 'draft' && (
        <Banner
          tone="primary"
          icon="eye-outline"
          title={t('billing.notices.draftTitle')}
          message={t('billing.notices.draftMessage')}
        />
      )}
      {invoice.voidedAt && invoice.voidReason && (
        <Banner
          title={t('billing.notices.voidTitle', { date: formatDate(invoice.voidedAt, 'dayMonth') })}
          message={t('billing.notices.voidReason', { reason: invoice.voidReason })}
        />
      )}
      {isConfirmingPayment(invoice) && (
        <Banner
          icon="timer-sand"
          title={t('billing.notices.confirmingTitle')}
          message={t(`billing.notices.${isPatient ? 'confirmingPatient' : 'confirmingStaff'}`)}
        />
      )}
      {paymentState === 'authenticating' && (
        <Banner
          tone="warning"
          icon="bank-outline"
          title={t('billing.notices.authenticatingTitle')}
          message={t('billing.notices.authenticatingMessage')}
        />
      )}
      {paymentState === 'declined' && <DeclineBanner reason={invoice.declineReason} />}
      {isPatient &&
        invoice.exceptions.map(({ charge }) => (
          <Banner
            key={charge.paymentId}
            tone="warning"
            icon="magnify"
            title={t('billing.notices.exceptionTitle')}
            message={t('billing.notices.exceptionMessage', { amount: formatChargeAmount(charge) })}
          />
        ))}
    </>
  );
}
