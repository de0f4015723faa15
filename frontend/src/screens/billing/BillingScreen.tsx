import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../shared/stores/session';
import { InvoiceList } from './InvoiceList';

export function BillingScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('common.tabs.Billing')} />}>
      <InvoiceList patientId={userId} emptyMessage={t('billing.list.emptyPatient')} />
    </Screen>
  );
}
