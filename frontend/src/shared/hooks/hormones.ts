import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { cacheListItem, useDeletableRecord } from './records';
import { usePatientMutation } from './usePatientMutation';

export type HormoneResult = Schemas['HormoneResultResponse'];
export type Marker = HormoneResult['marker'];
export type Unit = HormoneResult['unit'];

function getListQueryKey(patientId: string) {
  return queryKeys.patient(patientId, 'hormone-results');
}

/** Every result of the patient, removed ones included, latest first. */
export function useHormoneResultsQuery(patientId: string) {
  return useQuery({
    queryKey: getListQueryKey(patientId),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/hormone-results', { path: { patientId }, signal }),
    select: (list) => list.items,
  });
}

function getResultQueryKey(resultId: string) {
  return queryKeys.record('hormone-result', resultId);
}

export function cacheListedResult(result: HormoneResult): void {
  cacheListItem(getResultQueryKey(result.id), getListQueryKey(result.patientId), result);
}

export function useHormoneResult(resultId: string) {
  const path = { resultId };
  return useDeletableRecord<HormoneResult>(
    {
      queryKey: getResultQueryKey(resultId),
      queryFn: ({ signal }) => sendRequest('get', '/hormone-results/{resultId}', { path, signal }),
    },
    () => sendRequest('delete', '/hormone-results/{resultId}', { path }),
  );
}

/** Adds a result with the client-made `resultId` when `isNew`, and otherwise replaces it. */
export function useSaveHormoneResultMutation(patientId: string, resultId: string, isNew: boolean) {
  return usePatientMutation(patientId, (body: Schemas['HormoneResultEdit']) =>
    isNew
      ? sendRequest('post', '/patients/{patientId}/hormone-results', {
          path: { patientId },
          body: { ...body, id: resultId },
        })
      : sendRequest('put', '/hormone-results/{resultId}', { path: { resultId }, body }),
  );
}

export function useVerifyHormoneResultMutation({ id, patientId, version }: HormoneResult) {
  return usePatientMutation(patientId, () =>
    sendRequest('post', '/hormone-results/{resultId}/verify', {
      path: { resultId: id },
      body: { version },
    }),
  );
}

export function useRemoveHormoneResultMutation({ id, patientId }: HormoneResult) {
  return usePatientMutation(patientId, (reason: string) =>
    sendRequest('post', '/hormone-results/{resultId}/remove', {
      path: { resultId: id },
      body: { reason },
    }),
  );
}
