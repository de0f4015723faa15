import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import type { PatientSummary } from '../../shared/hooks/patients';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';
import { useSession } from '../../shared/stores/session';
import { useHasEnded } from '../appointments/useUpcomingAppointments';
import {
  describeAppointments,
  describeCareTeam,
  describeCycles,
  describeDocuments,
  describeHormones,
  describeIntake,
  describeInvoices,
  describeUpdates,
  getIntakeBadge,
} from './descriptions';

export function SummaryRows({ summary }: { summary: PatientSummary }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { userId } = useSession();
  const patientId = summary.patient.id;
  const intakeBadge = getIntakeBadge(summary);
  const cyclesDescription = useTimeDependentText(() => describeCycles(summary));
  const hasAppointmentEnded = useHasEnded(summary.nextAppointment);

  return (
    <RowGroup>
      <ListRow
        icon="clipboard-text-outline"
        title={t('patients.rows.intake')}
        subtitle={describeIntake(summary)}
        onPress={() => navigate('PatientIntake', { patientId })}
      >
        {intakeBadge ? <StatusBadge tone="warning" label={intakeBadge} /> : null}
      </ListRow>
      <ListRow
        icon="file-document-outline"
        title={t('patients.rows.documents')}
        subtitle={describeDocuments(summary)}
        onPress={() => navigate('PatientRecords', { patientId, segment: 'documents' })}
      />
      <ListRow
        icon="flask-outline"
        title={t('patients.rows.hormones')}
        subtitle={describeHormones(summary)}
        onPress={() => navigate('PatientRecords', { patientId, segment: 'hormones' })}
      />
      <ListRow
        icon="sync"
        title={t('patients.rows.cycles')}
        subtitle={cyclesDescription}
        onPress={() => navigate('PatientRecords', { patientId, segment: 'cycles' })}
      />
      <ListRow
        icon="calendar-blank-outline"
        title={t('patients.rows.appointments')}
        subtitle={hasAppointmentEnded ? undefined : describeAppointments(summary)}
        onPress={() => navigate('PatientAppointments', { patientId })}
      />
      <ListRow
        icon="receipt-text-outline"
        title={t('patients.rows.invoices')}
        subtitle={describeInvoices(summary)}
        onPress={() => navigate('PatientInvoices', { patientId })}
      />
      <ListRow
        icon="bullhorn-outline"
        title={t('patients.rows.updates')}
        subtitle={describeUpdates(summary)}
        onPress={() => navigate('PatientUpdates', { patientId })}
      />
      <ListRow
        icon="account-group-outline"
        title={t('patients.careTeam.title')}
        subtitle={describeCareTeam(summary, userId)}
        onPress={() => navigate('CareTeam', { patientId })}
      />
    </RowGroup>
  );
}
