import { useMutation, useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useRef } from 'react';
import { invalidatePatientQueries, queryClient } from '../api/queryClient';

interface PatientRecord {
  patientId: string;
}

/**
 * A record's query and its deletion. Fetching stops with the deletion, because the server refuses
 * a deleted id, which would be audited and shown as "No access".
 */
export function useDeletableRecord<Data extends PatientRecord>(
  options: UseQueryOptions<Data>,
  sendDeletion: () => Promise<unknown>,
) {
  // A ref, because the invalidation can come before a render would have disabled the query.
  const isFetchAllowedRef = useRef(true);
  const deletion = useMutation({
    mutationFn: sendDeletion,
    onMutate: () => {
      isFetchAllowedRef.current = false;
    },
    onError: () => {
      isFetchAllowedRef.current = true;
    },
    onSettled: () => {
      const record = queryClient.getQueryData<Data>(options.queryKey);
      if (record) void invalidatePatientQueries(record.patientId);
    },
  });
  const query = useQuery({ ...options, enabled: () => isFetchAllowedRef.current });
  return { query, deletion };
}

/**
 * Lets a record's screen open at once, and offline, from its item in the query `listKey`, unless
 * the cached record is more recent than that list. It is still refetched.
 */
export function cacheListItem(recordKey: QueryKey, listKey: QueryKey, item: PatientRecord): void {
  const getUpdateTime = (key: QueryKey) => queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
  const updatedAt = getUpdateTime(listKey);
  if (updatedAt >= getUpdateTime(recordKey))
    queryClient.setQueryData(recordKey, item, { updatedAt });
  void queryClient.invalidateQueries({ queryKey: recordKey, refetchType: 'none' });
}
