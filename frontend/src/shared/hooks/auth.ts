import { useMutation } from '@tanstack/react-query';
import { getAdapters } from '../adapterRegistry';
import { sendRequest } from '../api/client';
import type { Schemas } from '../api/types';
import { signIn } from '../session/lifecycle';
import { getDeviceId } from '../stores/session';

export type VerifyResponse = Schemas['TokenResponse'];

type Registration = Omit<Schemas['RegistrationRequest'], 'deviceId' | 'deviceName'>;

function getDeviceFields() {
  return { deviceId: getDeviceId(), deviceName: getAdapters().device.name };
}

export function useRequestCodeMutation() {
  return useMutation({
    mutationFn: (email: string) => sendRequest('post', '/auth/code', { body: { email } }),
  });
}

/** The mutation stays pending until `onVerified` settles, and fails if that rejects. */
export function useVerifyCodeMutation(onVerified: (response: VerifyResponse) => unknown) {
  return useMutation({
    mutationFn: (credentials: { email: string; code: string }) =>
      sendRequest('post', '/auth/verify', { body: { ...credentials, ...getDeviceFields() } }),
    onSuccess: (response) => onVerified(response),
  });
}

/** Creates the account and signs in to it. */
export function useRegisterMutation() {
  return useMutation({
    mutationFn: (registration: Registration) =>
      sendRequest('post', '/auth/register', { body: { ...registration, ...getDeviceFields() } }),
    onSuccess: (response) => signIn(response),
  });
}
