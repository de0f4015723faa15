import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { formatDate } from '../../shared/format/dateTime';
import { isConfirmingPayment, type Invoice } from '../../shared/hooks/billing';

const APPEARANCES = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  due: { tone: 'warning' },
  overdue: { tone: 'warning', icon: 'clock-outline' },
  confirming: { tone: 'neutral', icon: 'timer-sand' },
  paid: { tone: 'success', icon: 'check' },
  void: { tone: 'neutral' },
  failed: { tone: 'warning', icon: 'magnify' },
} as const;

function getDisplayStatus(invoice: Invoice): keyof typeof APPEARANCES {
  if (invoice.status !== 'issued') return invoice.status;
  if (isConfirmingPayment(invoice)) return 'confirming';
  return invoice.isOverdue ? 'overdue' : 'due';
}

export function InvoiceStatusBadge({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(invoice);
  const date = formatDate(invoice.dueDate, 'short');
  return <StatusBadge label={t(`billing.status.${status}`, { date })} {...APPEARANCES[status]} />;
}
