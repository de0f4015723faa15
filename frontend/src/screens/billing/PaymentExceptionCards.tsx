import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DetailRow } from '../../components/DetailRow';
import type { Schemas } from '../../shared/api/types';
import { formatDate } from '../../shared/format/dateTime';
import { useResolveExceptionMutation, type Invoice } from '../../shared/hooks/billing';
import { formatChargeAmount } from './charges';
import { showToastOnSuccess } from './showToastOnSuccess';

/** The charges that the coordinator has to deal with outside the portal. */
export function PaymentExceptionCards({ invoice }: { invoice: Invoice }): ReactNode {
  return invoice.exceptions.map((exception) => (
    <ExceptionCard key={exception.charge.paymentId} invoice={invoice} exception={exception} />
  ));
}

interface ExceptionCardProps {
  invoice: Invoice;
  exception: Schemas['PaymentExceptionResponse'];
}

function ExceptionCard({ invoice, exception: { kind, charge } }: ExceptionCardProps) {
  const { t } = useTranslation();
  const resolve = useResolveExceptionMutation(invoice);
  const [isConfirming, setIsConfirming] = useState(false);
  const needsVoid = invoice.status === 'failed';

  function closeDialog() {
    setIsConfirming(false);
    resolve.reset();
  }

  return (
    <Card>
      <Banner
        tone="warning"
        title={t(`billing.exception.titles.${kind}`)}
        message={t(`billing.exception.${needsVoid ? 'voidFirst' : 'advice'}`)}
      />
      <View>
        <DetailRow label={t('billing.exception.amount')} value={formatChargeAmount(charge)} />
        <DetailRow
          label={t('billing.exception.receivedOn')}
          value={formatDate(charge.confirmedAt, 'long')}
        />
        <DetailRow isStacked label={t('billing.receipt.reference')} value={charge.paymentId} />
      </View>
      {!needsVoid && (
        <Button
          variant="secondary"
          label={t('billing.exception.resolve')}
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        title={t('billing.exception.confirmTitle')}
        message={t('billing.exception.confirmMessage')}
        confirmLabel={t('billing.exception.resolve')}
        mutation={resolve}
        onConfirm={() =>
          showToastOnSuccess(resolve.mutateAsync(charge.paymentId), t('billing.exception.done'))
        }
        onCancel={closeDialog}
      />
    </Card>
  );
}
