import { useSession } from '../../shared/stores/session';
import { PatientIdentity } from '../patients/PatientIdentity';

/** Names the patient to staff on a form that both roles use. */
export function StaffFormIdentity({ patientId }: { patientId: string }) {
  return useSession().role === 'patient' ? null : <PatientIdentity patientId={patientId} />;
}
