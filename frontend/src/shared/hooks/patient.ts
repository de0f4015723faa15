import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';

/** The patient's name, date of birth and care team. */
export function usePatientQuery(patientId: string) {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'profile'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}', { path: { patientId }, signal }),
  });
}
