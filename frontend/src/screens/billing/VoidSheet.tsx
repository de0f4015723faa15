import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Text } from '../../components/Text';
import { useVoidInvoiceMutation, type Invoice } from '../../shared/hooks/billing';
import { PatientIdentity } from '../patients/PatientIdentity';

const MAX_REASON_LENGTH = 200;

export function VoidSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation();
  const mutation = useVoidInvoiceMutation(invoice);
  const hasPaymentInFlight =
    invoice.paymentState === 'authenticating' || invoice.paymentState === 'confirming';

  return (
    <ReasonSheet
      destructive
      title={t('billing.void.action')}
      subtitle={invoice.number ?? undefined}
      label={t('billing.void.reason')}
      hint={t('billing.void.reasonHint')}
      placeholder={t('billing.void.reasonPlaceholder')}
      maxLength={MAX_REASON_LENGTH}
      requiredMessage={t('billing.void.reasonRequired')}
      submitLabel={t('billing.void.action')}
      successMessage={t('billing.void.done')}
      mutation={mutation}
      onClose={onClose}
    >
      <PatientIdentity patientId={invoice.patientId} />
      <Text color="textMuted">{t('billing.void.message')}</Text>
      {hasPaymentInFlight && <Banner tone="warning" message={t('billing.void.paymentInFlight')} />}
    </ReasonSheet>
  );
}
