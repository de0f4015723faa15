import { useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '../../components/Toast';
import { sendRequest } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { i18n } from '../i18n';
import { useSession } from '../stores/session';
import { usePagedQuery } from './usePagedQuery';

/** A socket event normally announces the finished export; polling covers a lost one. */
const EXPORT_POLL_INTERVAL_MS = 15_000;

export function useAccessHistoryQuery() {
  return usePagedQuery({
    queryKey: queryKeys.account('accessHistory'),
    fetchPage: ({ cursor, signal }) =>
      sendRequest('get', '/me/access-history', { query: { cursor }, signal }),
    staleTime: 0,
  });
}

function useExportKey() {
  return queryKeys.patient(useSession().userId, 'export');
}

/** The latest export, or null when the patient has never requested one. */
export function useExportQuery() {
  return useQuery({
    queryKey: useExportKey(),
    queryFn: ({ signal }) => sendRequest('get', '/me/export', { signal }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && EXPORT_POLL_INTERVAL_MS,
  });
}

export function useRequestExportMutation() {
  const queryKey = useExportKey();
  return useMutation({
    mutationFn: () => sendRequest('post', '/me/export'),
    onSuccess: (request) => void queryClient.setQueryData(queryKey, request),
  });
}

function useDeletionKey() {
  return queryKeys.patient(useSession().userId, 'deletion');
}

export function useDeletionQuery() {
  return useQuery({
    queryKey: useDeletionKey(),
    queryFn: ({ signal }) => sendRequest('get', '/me/deletion', { signal }),
    staleTime: 0,
  });
}

function useDeletionMutation(mutationFn: () => Promise<Schemas['DeletionResponse']>) {
  const queryKey = useDeletionKey();
  return useMutation({
    mutationFn,
    onSuccess: (deletion) => {
      queryClient.setQueryData(queryKey, deletion);
      showToast(i18n.t(`privacy.deletion.${deletion.requestedAt ? 'requested' : 'cancelled'}`));
      // The request shows in the account and the profile, and blocks booking.
      void queryClient.invalidateQueries();
    },
  });
}

export function useRequestDeletionMutation() {
  return useDeletionMutation(() =>
    sendRequest('post', '/me/deletion', { body: { confirmation: 'DELETE' } }),
  );
}

export function useCancelDeletionMutation() {
  return useDeletionMutation(() => sendRequest('delete', '/me/deletion'));
}
