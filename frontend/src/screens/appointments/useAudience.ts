import { useSession } from '../../shared/stores/session';

/** Selects between the patient's and the staff's wording and actions. */
export function useAudience(): 'patient' | 'staff' {
  return useSession().role === 'patient' ? 'patient' : 'staff';
}
