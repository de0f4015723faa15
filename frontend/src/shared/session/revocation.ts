import { z } from 'zod';
import { getAdapters } from '../adapterRegistry';
import { sendRequest } from '../api/client';
import { isTransientError } from '../api/errors';
import { parseStoredJson } from '../offline/json';

const PENDING_TOKENS_KEY = 'pendingRevocations';
/** Keeps the keychain value under 2 KB. */
const MAX_PENDING_TOKENS = 4;

async function readPendingTokens(): Promise<string[]> {
  const text = await getAdapters().secureStorage.getItem(PENDING_TOKENS_KEY);
  return parseStoredJson(text, z.array(z.string())) ?? [];
}

function writePendingTokens(tokens: string[]): Promise<void> {
  const { secureStorage } = getAdapters();
  return tokens.length === 0
    ? secureStorage.removeItem(PENDING_TOKENS_KEY)
    : secureStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens.slice(-MAX_PENDING_TOKENS)));
}

export async function isRevocationPending(token: string): Promise<boolean> {
  return (await readPendingTokens()).includes(token);
}

/** Ends the queued sessions on the server, which also stops their push notifications. */
export async function flushRevocations(): Promise<void> {
  for (const token of await readPendingTokens()) {
    try {
      await sendRequest('post', '/auth/sign-out', { token });
    } catch (error) {
      if (isTransientError(error)) return;
    }
    await writePendingTokens((await readPendingTokens()).filter((other) => other !== token));
  }
}

/** Revokes `token` in the background. Offline, it stays queued for `flushRevocations`. */
export async function enqueueRevocation(token: string): Promise<void> {
  await writePendingTokens([...(await readPendingTokens()), token]);
  void flushRevocations();
}
