import { useMutation } from '@tanstack/react-query';
import { sendRequest } from '../api/client';

/** Mails a code to the session's own address, which it reads from the server, and returns it. */
export function useRequestUnlockCodeMutation() {
  return useMutation({
    mutationFn: async () => {
      const { email } = await sendRequest('get', '/me');
      await sendRequest('post', '/auth/code', { body: { email } });
      return email;
    },
  });
}
