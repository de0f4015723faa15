import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';

/** The `list` scope refetches it after every event, including a new or read message. */
export function useHomeQuery({ enabled = true } = {}) {
  return useQuery({
    queryKey: queryKeys.list('home'),
    queryFn: ({ signal }) => sendRequest('get', '/home', { signal }),
    enabled,
  });
}
