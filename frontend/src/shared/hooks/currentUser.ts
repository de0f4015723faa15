import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../adapters';
import { sendRequest } from '../api/client';
import { invalidatePatientQueries, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { RequestParameters } from '../api/types';
import { useIsAppActive } from '../stores/activity';
import { useSession } from '../stores/session';
import { useIsOnline } from './useIsOnline';

const CURRENT_USER_KEY = queryKeys.account('me');

export function useCurrentUser() {
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/me', { signal }),
  });
}

export function useUpdateProfileMutation() {
  const { userId } = useSession();
  return useMutation({
    mutationFn: (body: RequestParameters<'patch', '/me'>['body']) =>
      sendRequest('patch', '/me', { body }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
      void invalidatePatientQueries(userId);
    },
  });
}

/** Copies the device's time zone to a patient's profile, which emails and the care team's view use. */
export function useTimeZoneSync(): void {
  const { device } = useAdapters();
  const { data: user } = useCurrentUser();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const profileTimeZone = user?.patient?.timeZone;

  useEffect(() => {
    if (!isAppActive || !isOnline || profileTimeZone === undefined) return;
    const timeZone = device.getTimeZone();
    if (timeZone !== profileTimeZone) updateProfile({ timeZone });
  }, [device, isAppActive, isOnline, profileTimeZone, updateProfile]);
}
