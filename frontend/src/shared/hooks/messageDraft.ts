import { useStoredDraft } from './useStoredDraft';

/** The composer's text. */
export function useMessageDraft(patientId: string) {
  return useStoredDraft(`draft.${patientId}`);
}
