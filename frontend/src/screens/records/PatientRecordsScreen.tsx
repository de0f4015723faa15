import { usePatientQuery } from '../../shared/hooks/patient';
import { useRouteParams } from '../../shared/navigation';
import { RecordsView } from './RecordsView';

export function PatientRecordsScreen() {
  const { patientId } = useRouteParams<'PatientRecords'>();
  const { data: patient } = usePatientQuery(patientId);
  return <RecordsView patientId={patientId} headerVariant="back" subtitle={patient?.fullName} />;
}
