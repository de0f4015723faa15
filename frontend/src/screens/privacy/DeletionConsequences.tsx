import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { Schemas } from '../../shared/api/types';
import { formatCurrency } from '../../shared/format/currency';
import { formatDate, formatDateTime } from '../../shared/format/dateTime';
import { describeAppointment } from '../appointments/presentation';
import { SettingsSection } from '../settings/SettingsSection';

const CONSEQUENCES = [
  { key: 'gracePeriod', icon: 'calendar-clock-outline' },
  { key: 'removal', icon: 'trash-can-outline' },
  { key: 'retention', icon: 'hospital-building' },
] as const;

export function DeletionConsequences({ deletion }: { deletion: Schemas['DeletionResponse'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upcomingAppointments, unpaidInvoices } = deletion;
  const date = formatDate(deletion.purgeAt, 'long');

  return (
    <>
      {upcomingAppointments.length > 0 && (
        <SettingsSection
          title={t('privacy.deletion.appointmentsTitle')}
          footnote={t('privacy.deletion.appointmentsNote', { date })}
        >
          {upcomingAppointments.map((appointment) => (
            <ListRow
              key={appointment.id}
              icon="calendar-blank-outline"
              title={formatDateTime(appointment.start)}
              subtitle={describeAppointment(appointment)}
              onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
            />
          ))}
        </SettingsSection>
      )}
      {unpaidInvoices.length > 0 && (
        <SettingsSection
          title={t('privacy.deletion.invoicesTitle')}
          footnote={t('privacy.deletion.invoicesNote')}
        >
          {unpaidInvoices.map(({ id, number, currency, totalMinor, dueDate }) => (
            <ListRow
              key={id}
              icon="receipt-text-outline"
              title={formatCurrency(totalMinor, currency)}
              subtitle={t('privacy.deletion.invoiceDetails', {
                number,
                date: formatDate(dueDate, 'short'),
              })}
              onPress={() => navigation.navigate('Invoice', { invoiceId: id })}
            />
          ))}
        </SettingsSection>
      )}
      <RowGroup>
        <ListRow
          icon="tray-arrow-down"
          title={t('privacy.deletion.exportTitle')}
          subtitle={t('privacy.deletion.exportMessage')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      <SettingsSection title={t('privacy.deletion.consequencesTitle')}>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`privacy.deletion.consequences.${key}Title`)}
            subtitle={t(`privacy.deletion.consequences.${key}`, { date })}
          />
        ))}
      </SettingsSection>
    </>
  );
}
