import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useAdapters } from '../../shared/adapters';
import type { Schemas } from '../../shared/api/types';
import type { Invoice } from '../../shared/hooks/billing';

interface ClinicContactCardProps {
  clinic: Schemas['ClinicResponse'];
  invoice: Invoice;
}

/** Replaces the Pay button when the clinic has no payment service. */
export function ClinicContactCard({ clinic, invoice }: ClinicContactCardProps) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  const showFailure = () => setHasFailed(true);

  return (
    <>
      <SectionHeading
        title={t('billing.contact.title')}
        subtitle={t('billing.contact.message', { number: invoice.number ?? '' })}
      />
      <RowGroup>
        <ListRow
          icon="phone-outline"
          title={t('billing.contact.call')}
          subtitle={clinic.phone}
          onPress={() => system.callPhoneNumber(clinic.phone).catch(showFailure)}
        />
        <ListRow
          icon="email-outline"
          title={t('billing.contact.email')}
          subtitle={clinic.supportEmail}
          onPress={() => system.openExternalUrl(`mailto:${clinic.supportEmail}`).catch(showFailure)}
        />
      </RowGroup>
      {hasFailed && <Banner tone="danger" message={t('billing.contact.unavailable')} />}
    </>
  );
}
