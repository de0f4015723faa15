import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAdapters } from '../../shared/adapters';
import { useInvoice, type Invoice } from '../../shared/hooks/billing';
import { useClinicQuery } from '../../shared/hooks/clinic';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useRouteParams } from '../../shared/navigation';
import { InvoiceLines } from './AmountRow';
import { formatChargeAmount, type Charge } from './charges';
import { listReceiptDetails, renderReceiptHtml, type Receipt } from './receipt';

interface PaidInvoiceProps {
  invoice: Invoice;
  charge: Charge;
}

function useReceipt({ invoice, charge }: PaidInvoiceProps): Receipt {
  const { data: clinic } = useClinicQuery();
  const { data: patient } = usePatientQuery(invoice.patientId);
  return { invoice, charge, clinic, patientName: patient?.fullName };
}

export function ReceiptScreen() {
  const { t } = useTranslation();
  const { query } = useInvoice(useRouteParams<'Receipt'>().invoiceId);
  const { data } = query;

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('billing.receipt.title')} />}
      footer={data?.receipt && <ShareButton invoice={data} charge={data.receipt} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(invoice) =>
          invoice.receipt ? (
            <ReceiptContent invoice={invoice} charge={invoice.receipt} />
          ) : (
            <EmptyState
              illustration="billing"
              title={t('billing.receipt.missingTitle')}
              message={t('billing.receipt.missingMessage')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function ReceiptContent(props: PaidInvoiceProps) {
  const { t } = useTranslation();
  const receipt = useReceipt(props);

  return (
    <>
      <Card>
        <Stack gap="sm" align="center">
          <IconTile icon="check" tone="success" />
          <Text role="heading" variant="bodyStrong" color="success">
            {t('billing.receipt.received')}
          </Text>
          <Text variant="display" align="center">
            {formatChargeAmount(receipt.charge)}
          </Text>
        </Stack>
        <Divider />
        <InvoiceLines invoice={receipt.invoice} />
      </Card>
      <RowGroup>
        {listReceiptDetails(receipt).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </RowGroup>
    </>
  );
}

function ShareButton(props: PaidInvoiceProps) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const receipt = useReceipt(props);
  const share = useMutation({
    mutationFn: () =>
      files.shareHtmlAsPdf({
        html: renderReceiptHtml(receipt),
        fileName: t('billing.receipt.fileName', { number: receipt.invoice.number ?? '' }),
      }),
  });

  return (
    <>
      {share.isError && <Banner tone="danger" message={t('billing.receipt.shareFailed')} />}
      <Button
        icon="share-variant-outline"
        label={t('billing.receipt.share')}
        busy={share.isPending}
        onPress={share.mutate}
      />
    </>
  );
}
