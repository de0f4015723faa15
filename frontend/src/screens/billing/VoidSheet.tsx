import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormFields';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useVoidInvoiceMutation, type Invoice } from '../../shared/hooks/billing';
import { i18n } from '../../shared/i18n';
import { PatientIdentity } from '../patients/PatientIdentity';

const MAX_REASON_LENGTH = 200;

const voidFormSchema = z.object({
  reason: z.string().trim().min(1, i18n.t('billing.void.reasonRequired')),
});

export function VoidSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation();
  const voidInvoice = useVoidInvoiceMutation(invoice);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(voidFormSchema),
    defaultValues: { reason: '' },
  });
  const hasPaymentInFlight =
    invoice.paymentState === 'authenticating' || invoice.paymentState === 'confirming';

  function handleVoided() {
    showToast(t('billing.void.done'));
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('billing.void.action')}
      subtitle={invoice.number ?? undefined}
      isDirty={formState.isDirty}
      busy={voidInvoice.isPending}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('billing.void.action')}
          busy={voidInvoice.isPending}
          requiresConnection
          onPress={handleSubmit((body) => voidInvoice.mutate(body, { onSuccess: handleVoided }))}
        />
      }
    >
      <PatientIdentity patientId={invoice.patientId} />
      <ErrorBanner error={voidInvoice.error} />
      {hasPaymentInFlight && <Banner tone="warning" message={t('billing.void.paymentInFlight')} />}
      <FormTextField
        control={control}
        name="reason"
        label={t('billing.void.reason')}
        hint={t('billing.void.reasonHint')}
        placeholder={t('billing.void.reasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
      />
      <Text variant="label" color="textMuted">
        {t('billing.void.message')}
      </Text>
    </BottomSheet>
  );
}
