import { useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { invalidatePatientQueries } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { usePagedQuery } from './usePagedQuery';
import { usePatientMutation } from './usePatientMutation';

export function useUpdatesQuery(patientId: string) {
  return usePagedQuery({
    queryKey: queryKeys.patient(patientId, 'updates'),
    fetchPage: ({ cursor, signal }) =>
      sendRequest('get', '/patients/{patientId}/updates', {
        path: { patientId },
        query: { cursor },
        signal,
      }),
  });
}

export function useLinkTargetsQuery(patientId: string) {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'linkTargets'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/updates/link-targets', {
        path: { patientId },
        signal,
      }),
    meta: { persist: false },
  });
}

/** A failure needs no message: the entries stay unread until they are next shown. */
export function useMarkUpdatesReadMutation(patientId: string) {
  return useMutation({
    mutationFn: (updateIds: string[]) =>
      sendRequest('post', '/patients/{patientId}/updates/read', {
        path: { patientId },
        body: { updateIds },
      }),
    onSuccess: () => void invalidatePatientQueries(patientId),
  });
}

export function useCreatePostMutation(patientId: string) {
  return usePatientMutation(patientId, (body: Schemas['PostCreate']) =>
    sendRequest('post', '/patients/{patientId}/updates', { path: { patientId }, body }),
  );
}

export function useWithdrawPostMutation(patientId: string) {
  return usePatientMutation(patientId, (updateId: string) =>
    sendRequest('delete', '/updates/{updateId}', { path: { updateId } }),
  );
}
