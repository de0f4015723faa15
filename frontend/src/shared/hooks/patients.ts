import { useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { refreshPatientQueries } from '../api/patientAccess';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { usePatientMutation } from './usePatientMutation';

export type PatientSummary = Schemas['PatientSummaryResponse'];
export type StaffRole = Schemas['HandoverRequest']['role'];

export function usePatientSummaryQuery(patientId: string) {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'summary'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/summary', { path: { patientId }, signal }),
  });
}

/** The clinic's active doctors and coordinators, by name. */
export function useStaffQuery() {
  return useQuery({
    queryKey: queryKeys.account('staff'),
    queryFn: ({ signal }) => sendRequest('get', '/staff', { signal }),
  });
}

export function useHandoverMutation(patientId: string) {
  return useMutation({
    mutationFn: (body: Schemas['HandoverRequest']) =>
      sendRequest('post', '/patients/{patientId}/handover', { path: { patientId }, body }),
    onSettled: () => void refreshPatientQueries(patientId),
  });
}

export function usePatientStatusMutation(patientId: string) {
  return usePatientMutation(patientId, (action: 'discharge' | 'reactivate') =>
    sendRequest('post', `/patients/{patientId}/${action}`, { path: { patientId } }),
  );
}
