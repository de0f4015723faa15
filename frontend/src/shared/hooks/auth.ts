import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../adapters';
import { sendRequest } from '../api/client';
import type { RequestParameters, ResponseBody } from '../api/types';
import { signIn } from '../session/lifecycle';
import { getDeviceId } from '../stores/session';

export type VerifyResponse = ResponseBody<'post', '/auth/verify'>;

export function useRequestCodeMutation() {
  return useMutation({
    mutationFn: (email: string) => sendRequest('post', '/auth/code', { body: { email } }),
  });
}

/** The mutation stays pending until `onVerified` settles, and fails if that rejects. */
export function useVerifyCodeMutation(onVerified: (response: VerifyResponse) => unknown) {
  const { device } = useAdapters();
  return useMutation({
    mutationFn: (credentials: { email: string; code: string }) =>
      sendRequest('post', '/auth/verify', {
        body: { ...credentials, deviceId: getDeviceId(), deviceName: device.name },
      }),
    onSuccess: (response) => onVerified(response),
  });
}

/** Creates the account and signs in to it. */
export function useRegisterMutation() {
  return useMutation({
    mutationFn: (body: RequestParameters<'post', '/auth/register'>['body']) =>
      sendRequest('post', '/auth/register', { body }),
    onSuccess: (response) => signIn(response),
  });
}
