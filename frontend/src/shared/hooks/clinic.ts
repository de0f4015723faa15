import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';

/** The clinic's public details. They stay cached after sign-out, for the emergency sheet. */
export function useClinicQuery() {
  return useQuery({
    queryKey: queryKeys.public('clinic'),
    queryFn: ({ signal }) => sendRequest('get', '/clinic', { signal }),
    staleTime: 60 * 60 * 1_000,
    // Other queries pause while the app is locked, but the lock screen has the SOS button.
    networkMode: 'offlineFirst',
  });
}
