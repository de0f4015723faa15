import { useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';

const DEVICES_KEY = queryKeys.account('devices');

export function useDevicesQuery() {
  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/me/devices', { signal }),
    staleTime: 0,
  });
}

export function useSignOutDeviceMutation() {
  return useMutation({
    mutationFn: (sessionId: string) =>
      sendRequest('delete', '/me/devices/{sessionId}', { path: { sessionId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}
