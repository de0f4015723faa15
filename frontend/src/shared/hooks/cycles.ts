import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { usePatientMutation } from './usePatientMutation';

export type Cycle = Schemas['CycleResponse'];

/** Every cycle of the patient, latest start first. */
export function useCyclesQuery(patientId: string) {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'cycles'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/cycles', { path: { patientId }, signal }),
    select: (list) => list.items,
  });
}

export function useSaveCycleMutation(patientId: string, cycleId: string) {
  return usePatientMutation(patientId, (body: Schemas['CycleEdit']) =>
    sendRequest('put', '/patients/{patientId}/cycles/{cycleId}', {
      path: { patientId, cycleId },
      body,
    }),
  );
}

export function useDeleteCycleMutation(patientId: string, cycleId: string) {
  return usePatientMutation(patientId, () =>
    sendRequest('delete', '/cycles/{cycleId}', { path: { cycleId } }),
  );
}
