import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { Invoice } from '../../shared/hooks/billing';
import { VoidSheet } from './VoidSheet';

/** What the coordinator can do with an invoice that has been issued. */
export function CoordinatorActions({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVoiding, setIsVoiding] = useState(false);
  const isVoidable = invoice.status === 'issued' || invoice.status === 'failed';

  return (
    <>
      <RowGroup>
        <ListRow
          icon="message-text-outline"
          title={t('billing.invoice.messagePatient')}
          onPress={() => navigation.navigate('Thread', { patientId: invoice.patientId })}
        />
        {isVoidable && (
          <ListRow
            icon="cancel"
            tone="danger"
            title={t('billing.void.action')}
            hasChevron={false}
            onPress={() => setIsVoiding(true)}
          />
        )}
      </RowGroup>
      {isVoiding && <VoidSheet invoice={invoice} onClose={() => setIsVoiding(false)} />}
    </>
  );
}
