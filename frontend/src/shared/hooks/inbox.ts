import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { normalizeSearchText } from '../format/names';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

const SEARCH_CACHE_TIME_MS = 60_000;

export interface InboxFilter {
  term: string;
  needsReply: boolean;
}

function matchesFilter(row: Schemas['InboxRow'], { term, needsReply }: InboxFilter): boolean {
  const name = normalizeSearchText(row.fullName);
  const words = normalizeSearchText(term).split(/\s+/);
  return (row.needsReply || !needsReply) && words.every((word) => name.includes(word));
}

/** The assigned patients, unread first. Offline, the filter applies to the cached rows. */
export function useInboxQuery(filter: InboxFilter) {
  const isOnline = useIsOnline();
  const serverFilter = isOnline ? filter : { term: '', needsReply: false };

  const query = usePagedQuery({
    queryKey: queryKeys.list('inbox', serverFilter),
    fetchPage: ({ cursor, signal }) =>
      sendRequest('post', '/inbox/search', { body: { ...serverFilter, cursor }, signal }),
    placeholderData: keepPreviousData,
    ...(serverFilter.term !== '' && { meta: { persist: false }, gcTime: SEARCH_CACHE_TIME_MS }),
  });

  if (isOnline) return query;
  return { ...query, data: query.data?.filter((row) => matchesFilter(row, filter)) };
}

export function useInboxCountsQuery({ enabled = true } = {}) {
  return useQuery({
    queryKey: queryKeys.list('inboxCounts'),
    queryFn: ({ signal }) => sendRequest('get', '/inbox/counts', { signal }),
    enabled,
  });
}

export function useInvitePatientMutation() {
  return useMutation({
    mutationFn: (body: Schemas['InvitationRequest']) =>
      sendRequest('post', '/invitations', { body }),
  });
}
