import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters, type DeviceToken } from '../adapters';
import { sendRequest } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { userStorage } from '../offline/userStorage';
import { useIsAppActive } from '../stores/activity';
import { useSessionStore } from '../stores/session';
import { useIsOnline } from './useIsOnline';

const SETTINGS_KEY = queryKeys.account('notificationSettings');
const PERMISSION_KEY = queryKeys.account('notificationPermission');
const PROMPT_DISMISSAL_KEY = queryKeys.account('notificationPromptDismissal');
const PROMPT_DISMISSAL_STORAGE_KEY = 'notificationPromptDismissed';

/** Reads from the phone itself, again whenever the app returns to the foreground. */
const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: 0,
  meta: { persist: false },
} as const;

export function useNotificationSettingsQuery() {
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/me/notification-settings', { signal }),
  });
}

/** Stays pending until the settings have been refetched. */
export function useToggleCategoryMutation(category: Schemas['NotificationCategory']) {
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      sendRequest('put', '/me/notification-settings/{category}', {
        path: { category },
        body: { isEnabled },
      }),
    // A scope runs one mutation at a time, so the last of two quick toggles wins.
    scope: { id: `notificationCategory:${category}` },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  });
}

export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const { data: permission } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
  });
  return { permission, requestPermission };
}

export function usePromptDismissal() {
  const { data: isDismissed } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: PROMPT_DISMISSAL_KEY,
    queryFn: async () => (await userStorage.getItem(PROMPT_DISMISSAL_STORAGE_KEY)) !== null,
  });
  const { mutate: dismissPrompt } = useMutation({
    mutationFn: () => userStorage.setItem(PROMPT_DISMISSAL_STORAGE_KEY, 'true'),
    onSettled: () => queryClient.setQueryData(PROMPT_DISMISSAL_KEY, true),
  });
  return { isDismissed, dismissPrompt };
}

function registerDeviceToken(deviceToken: DeviceToken | null): void {
  if (deviceToken === null) return;
  // A failed registration is repeated when the app next becomes active or reconnects.
  sendRequest('put', '/me/push-token', { body: deviceToken }).catch(() => {});
}

/** Ties the phone's push token to the current session, and clears the tray when that ends. */
export function usePushRegistration(): void {
  const { notifications } = useAdapters();
  const sessionToken = useSessionStore((state) => state.session?.token);
  const { permission } = useNotificationPermission();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (sessionToken === undefined || permission !== 'granted' || !isAppActive || !isOnline) return;
    void notifications.getDeviceToken().then(registerDeviceToken);
    return notifications.subscribeToDeviceToken(registerDeviceToken);
  }, [notifications, sessionToken, permission, isAppActive, isOnline]);

  useEffect(
    () => () => {
      if (useSessionStore.getState().session === null) void notifications.dismissAll();
    },
    [notifications],
  );
}
