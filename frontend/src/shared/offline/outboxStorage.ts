import { z } from 'zod';
import { parseStoredJson } from './json';
import { userStorage } from './userStorage';

export interface OutboxItem<Payload> {
  id: string;
  payload: Payload;
  /** The position in the queue. */
  sequence: number;
  /** When the item was enqueued or last retried by the user, in epoch milliseconds. */
  enqueuedAt: number;
  /** `retrying` is sent again automatically. `refused` waits for `retry` or `discard`. */
  status: 'pending' | 'sending' | 'retrying' | 'refused';
  /** Why the last attempt failed. `getErrorCodeMessage` gives the wording. */
  errorCode: string | null;
  /** The sent fraction of the current attempt, from 0 to 1. */
  progress: number;
}

const entrySchema = z.object({
  version: z.number(),
  id: z.string(),
  payload: z.unknown(),
  sequence: z.number(),
  enqueuedAt: z.number(),
  refusalCode: z.string().nullable(),
});

/** Stores each item in its own entry, so that an interrupted write cannot damage the others. */
export function createOutboxStorage<Payload>(name: string, version: number) {
  const keyPrefix = `outbox.${name}.`;

  return {
    /** Entries of another `version` stay on disk and are not loaded. */
    async loadItems(): Promise<OutboxItem<Payload>[]> {
      const keys = await userStorage.listKeys(keyPrefix);
      const texts = await Promise.all(keys.map(userStorage.getItem));
      return texts
        .flatMap((text) => parseStoredJson(text, entrySchema) ?? [])
        .filter((entry) => entry.version === version)
        .sort((first, second) => first.sequence - second.sequence)
        .map(({ id, payload, sequence, enqueuedAt, refusalCode }) => ({
          id,
          payload: payload as Payload,
          sequence,
          enqueuedAt,
          status: refusalCode === null ? 'pending' : 'refused',
          errorCode: refusalCode,
          progress: 0,
        }));
    },

    saveItem(item: OutboxItem<Payload>): Promise<void> {
      const { id, payload, sequence, enqueuedAt } = item;
      const refusalCode = item.status === 'refused' ? item.errorCode : null;
      const entry = { version, id, payload, sequence, enqueuedAt, refusalCode };
      return userStorage.setItem(keyPrefix + id, JSON.stringify(entry));
    },

    removeItem: (id: string) => userStorage.removeItem(keyPrefix + id),
  };
}
