import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import { cacheAppointment } from './appointments';

/** The `list` scope refetches it after every event, including a new or read message. */
export function useHomeQuery({ enabled = true } = {}) {
  return useQuery({
    queryKey: queryKeys.list('home'),
    queryFn: async ({ signal }) => {
      const home = await sendRequest('get', '/home', { signal });
      // Makes the appointment's screen available offline.
      if (home.nextAppointment) cacheAppointment(home.nextAppointment);
      return home;
    },
    enabled,
  });
}
