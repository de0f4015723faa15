import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';

/** The treatments that the patient listed in the questionnaire, latest year first. */
export function usePriorTreatmentsQuery(patientId: string) {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'priorTreatments'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/prior-treatments', { path: { patientId }, signal }),
  });
}
