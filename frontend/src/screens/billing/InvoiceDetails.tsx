import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { RowGroup } from '../../components/RowGroup';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatCurrency } from '../../shared/format/currency';
import { formatDate } from '../../shared/format/dateTime';
import type { Invoice } from '../../shared/hooks/billing';
import { useClinicQuery } from '../../shared/hooks/clinic';
import { InvoiceLines } from './AmountRow';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export function InvoiceDetails({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { data: clinic } = useClinicQuery();
  const { issuedAt, dueDate, paidAt } = invoice;

  return (
    <>
      <Card>
        <Row wrap justify="space-between">
          <Text variant="display">{formatCurrency(invoice.totalMinor, invoice.currency)}</Text>
          <InvoiceStatusBadge invoice={invoice} />
        </Row>
        <InvoiceLines invoice={invoice} />
      </Card>
      <RowGroup>
        {clinic && <DetailRow label={t('billing.invoice.from')} value={clinic.name} />}
        {issuedAt && (
          <DetailRow label={t('billing.invoice.issuedOn')} value={formatDate(issuedAt, 'long')} />
        )}
        {paidAt && (
          <DetailRow label={t('billing.invoice.paidOn')} value={formatDate(paidAt, 'long')} />
        )}
        {!paidAt && invoice.status !== 'void' && (
          <DetailRow label={t('billing.invoice.dueOn')} value={formatDate(dueDate, 'long')} />
        )}
      </RowGroup>
    </>
  );
}
