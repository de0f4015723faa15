import { useSession } from '../../shared/stores/session';
import { RecordsView } from './RecordsView';

export function RecordsScreen() {
  return <RecordsView patientId={useSession().userId} headerVariant="large" />;
}
