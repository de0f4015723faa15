import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { usePagedQuery } from './usePagedQuery';

const TASKS_KEY = queryKeys.list('tasks');
const COUNT_KEY = queryKeys.list('taskCount');
/** Some tasks arise from the time alone, such as an overdue invoice, and have no socket event. */
const COUNT_REFETCH_INTERVAL_MS = 5 * 60_000;

export function useTasksQuery() {
  return usePagedQuery({
    queryKey: TASKS_KEY,
    fetchPage: ({ cursor, signal }) => sendRequest('get', '/tasks', { query: { cursor }, signal }),
  });
}

/** Only the count is polled, because each read of the list is audited. A change refetches the list. */
async function fetchTaskCount({ signal }: { signal: AbortSignal }) {
  const count = await sendRequest('get', '/tasks/count', { signal });
  const previous = queryClient.getQueryState<Schemas['TaskCount']>(COUNT_KEY);
  // An invalidation has already refetched the list.
  if (previous?.data && !previous.isInvalidated && previous.data.taskCount !== count.taskCount) {
    void queryClient.invalidateQueries({ queryKey: TASKS_KEY }, { cancelRefetch: false });
  }
  return count;
}

export function useTaskCountQuery({ enabled = true } = {}) {
  return useQuery({
    queryKey: COUNT_KEY,
    queryFn: fetchTaskCount,
    refetchInterval: COUNT_REFETCH_INTERVAL_MS,
    enabled,
  });
}
