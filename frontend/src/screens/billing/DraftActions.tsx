import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatCurrency } from '../../shared/format/currency';
import { useIssueInvoiceMutation, type Invoice } from '../../shared/hooks/billing';
import { PatientIdentity } from '../patients/PatientIdentity';
import { ActionPair } from './ActionPair';
import { showToastOnSuccess } from './showToastOnSuccess';

export function DraftActions({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const issue = useIssueInvoiceMutation(invoice);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: invoiceId, patientId } = invoice;
  const amount = formatCurrency(invoice.totalMinor, invoice.currency);

  function issueInvoice() {
    showToastOnSuccess(issue.mutateAsync(), t('billing.issue.done'));
  }

  function closeDialog() {
    setIsConfirming(false);
    issue.reset();
  }

  return (
    <>
      <ActionPair
        secondary={{
          label: t('common.actions.edit'),
          onPress: () => navigation.navigate('InvoiceEditor', { patientId, invoiceId }),
        }}
        primary={{ label: t('billing.issue.action'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('billing.issue.title', { amount })}
        message={t('billing.issue.message')}
        confirmLabel={t('billing.issue.confirm')}
        mutation={issue}
        onConfirm={issueInvoice}
        onCancel={closeDialog}
      >
        <PatientIdentity patientId={patientId} />
      </ConfirmDialog>
    </>
  );
}
