import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { HeroCard } from '../../components/HeroCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatCurrency } from '../../shared/format/currency';
import { formatDate } from '../../shared/format/dateTime';
import {
  cacheListedInvoice,
  useInvoicesQuery,
  useUnpaidTotalsQuery,
  type Invoice,
} from '../../shared/hooks/billing';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { countUnpaidInvoices, formatUnpaidAmounts, type UnpaidTotal } from './unpaidTotals';

const SECTIONS = ['drafts', 'open', 'history'] as const;
const SECTION_BY_STATUS = {
  draft: 'drafts',
  issued: 'open',
  failed: 'open',
  paid: 'history',
  void: 'history',
} as const;

function groupBySection(invoices: Invoice[]): Invoice[] {
  return SECTIONS.flatMap((section) =>
    invoices.filter((invoice) => SECTION_BY_STATUS[invoice.status] === section),
  );
}

interface InvoiceListProps {
  patientId: string;
  emptyMessage: string;
}

export function InvoiceList({ patientId, emptyMessage }: InvoiceListProps) {
  const { t } = useTranslation();
  const query = useInvoicesQuery(patientId);
  const { data: totals = [], refetch: refetchTotals } = useUnpaidTotalsQuery(patientId);

  return (
    <QueryBoundary query={query}>
      {(invoices) => (
        <CardList
          variant="cards"
          items={groupBySection(invoices)}
          keyExtractor={(invoice) => invoice.id}
          renderItem={(invoice) => <InvoiceListItem invoice={invoice} />}
          getSectionTitle={({ status }) => t(`billing.list.sections.${SECTION_BY_STATUS[status]}`)}
          pagination={query}
          onRefresh={() => Promise.all([query.refetch(), refetchTotals()])}
          header={totals.length > 0 && <BalanceCard totals={totals} />}
          empty={
            <EmptyState
              illustration="billing"
              title={t('billing.list.emptyTitle')}
              message={emptyMessage}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}

function BalanceCard({ totals }: { totals: UnpaidTotal[] }) {
  const { t } = useTranslation();
  return (
    <HeroCard
      overline={t('billing.list.balance')}
      title={formatUnpaidAmounts(totals)}
      titleVariant="display"
      message={t('billing.list.invoiceCount', { count: countUnpaidInvoices(totals) })}
    />
  );
}

function InvoiceListItem({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { items, number, issuedAt } = invoice;
  const description = items[0]?.description ?? '';

  function openInvoice() {
    cacheListedInvoice(invoice);
    navigation.navigate('Invoice', { invoiceId: invoice.id });
  }

  return (
    <Card onPress={openInvoice}>
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <Text variant="heading" color={invoice.status === 'void' ? 'textMuted' : 'text'}>
            {formatCurrency(invoice.totalMinor, invoice.currency)}
          </Text>
          <InvoiceStatusBadge invoice={invoice} />
        </Row>
        <Text numberOfLines={isLargeText ? undefined : 2}>
          {items.length > 1
            ? t('billing.list.moreItems', { description, count: items.length - 1 })
            : description}
        </Text>
        <Text variant="label" color="textMuted">
          {number && issuedAt
            ? t('billing.list.issued', { number, date: formatDate(issuedAt, 'short') })
            : t('billing.list.notIssued')}
        </Text>
      </Stack>
    </Card>
  );
}
