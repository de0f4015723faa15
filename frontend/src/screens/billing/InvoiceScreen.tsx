import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeleteRow } from '../../components/DeleteRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isConfirmingPayment, useInvoice, type Invoice } from '../../shared/hooks/billing';
import { useClinicQuery } from '../../shared/hooks/clinic';
import { navigateToTab, useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { PatientIdentity } from '../patients/PatientIdentity';
import { ClinicContactCard } from './ClinicContactCard';
import { CoordinatorActions } from './CoordinatorActions';
import { DraftActions } from './DraftActions';
import { InvoiceDetails } from './InvoiceDetails';
import { InvoiceNotices } from './InvoiceNotices';
import { PayButton } from './PayButton';
import { PaymentExceptionCards } from './PaymentExceptionCards';
import { PaymentSheet } from './PaymentSheet';

/** Opens the receipt once, when a payment that the patient made or watched here is confirmed. */
function useOpenReceiptWhenPaid(invoice: Invoice | undefined, isPaying: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAwaitingReceiptRef = useRef(false);
  const paidInvoiceId = invoice?.receipt ? invoice.id : undefined;

  useEffect(() => {
    if (!paidInvoiceId) {
      isAwaitingReceiptRef.current ||= isPaying;
    } else if (isAwaitingReceiptRef.current) {
      isAwaitingReceiptRef.current = false;
      if (isFocused) navigation.navigate('Receipt', { invoiceId: paidInvoiceId });
    }
  }, [isFocused, isPaying, navigation, paidInvoiceId]);
}

export function InvoiceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invoiceId } = useRouteParams<'Invoice'>();
  const { role } = useSession();
  const { query, deletion } = useInvoice(invoiceId);
  const { data: clinic } = useClinicQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const invoice = query.data;
  const isPatient = role === 'patient';
  const isPayable = isPatient && invoice?.status === 'issued';
  const isConfirming = isConfirmingPayment(invoice);
  const needsClinicContact = isPayable && clinic?.acceptsCardPayments === false;
  const isAuthenticating = invoice?.paymentState === 'authenticating';
  useOpenReceiptWhenPaid(invoice, isPayable && (isSheetOpen || isConfirming || isAuthenticating));

  function renderFooter() {
    if (invoice?.status === 'draft') return <DraftActions invoice={invoice} />;
    if (invoice?.receipt) {
      return (
        <Button
          icon="receipt-text-outline"
          label={t('billing.invoice.viewReceipt')}
          onPress={() => navigation.navigate('Receipt', { invoiceId })}
        />
      );
    }
    if (!isPayable || isConfirming || needsClinicContact) return null;
    return <PayButton invoice={invoice} onPay={() => setIsSheetOpen(true)} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          title={t(`billing.invoice.${invoice?.status === 'draft' ? 'previewTitle' : 'title'}`)}
          subtitle={invoice?.number ?? undefined}
        />
      }
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(invoice) => (
          <>
            {!isPatient && <PatientIdentity patientId={invoice.patientId} />}
            {role === 'coordinator' && <PaymentExceptionCards invoice={invoice} />}
            {!(isSheetOpen && isPayable) && <InvoiceNotices invoice={invoice} />}
            <InvoiceDetails invoice={invoice} />
            {needsClinicContact && <ClinicContactCard clinic={clinic} invoice={invoice} />}
            {invoice.status === 'draft' ? (
              <RowGroup>
                <DeleteRow
                  text={t('billing.deleteDraft', { returnObjects: true })}
                  mutation={deletion}
                  onDeleted={navigation.goBack}
                />
              </RowGroup>
            ) : (
              role === 'coordinator' && <CoordinatorActions invoice={invoice} />
            )}
            {isPatient && (
              <Button
                variant="text"
                icon="message-text-outline"
                label={t('billing.invoice.question')}
                onPress={() => navigateToTab('Messages')}
              />
            )}
          </>
        )}
      </QueryBoundary>
      {isSheetOpen && isPayable && (
        <PaymentSheet invoice={invoice} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
