import { createStore, useStore } from 'zustand';
import { ApiError, getErrorCode, isTransientError } from '../api/errors';
import { useConnectivityStore } from '../stores/connectivity';
import { useSessionStore } from '../stores/session';
import { createOutboxStorage, type OutboxItem } from './outboxStorage';
import { isUserStorageOpen } from './userStorage';

export type { OutboxItem };

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SendContext {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

interface OutboxOptions<Payload> {
  name: string;
  /** The format of `Payload`. Items stored with another version are not loaded. */
  version: number;
  /** Must be idempotent, and must reject with an `ApiError` for the outbox to repeat it. */
  send: (payload: Payload, context: SendContext) => Promise<void>;
  /** An item that is not ready is skipped until `enqueue` replaces its payload. */
  isReady?: (payload: Payload) => boolean;
  /** Releases what the payload refers to, after the item was sent or discarded. */
  cleanUp?: (payload: Payload) => Promise<void>;
  /** After this time a transient failure refuses the item instead of repeating it. */
  maxAgeMs?: number;
}

/**
 * A persistent, encrypted queue that sends one item at a time, in order. A transient failure
 * pauses the queue with exponential backoff. Any other failure refuses that item only.
 */
export function createOutbox<Payload>(options: OutboxOptions<Payload>) {
  const { send, isReady = () => true, cleanUp, maxAgeMs = Infinity } = options;
  type Item = OutboxItem<Payload>;

  const storage = createOutboxStorage<Payload>(options.name, options.version);
  const store = createStore<Item[]>(() => []);
  let lastFlush = Promise.resolve();
  let isFlushQueued = false;
  let activeAttempt: { id: string; controller: AbortController } | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  const getItems = () => store.getState();
  const setItems = (items: Item[]) => store.setState(items, true);
  const findItem = (id: string) => getItems().find((item) => item.id === id);

  /** False once the item has been replaced or removed, which can happen while it is being sent. */
  const isCurrent = (item: Item) => findItem(item.id)?.payload === item.payload;

  function updateItem(item: Item, changes: Partial<Item>): void {
    if (!isCurrent(item)) return;
    setItems(getItems().map((other) => (other.id === item.id ? { ...other, ...changes } : other)));
  }

  async function removeItem(item: Item): Promise<void> {
    setItems(getItems().filter((other) => other.id !== item.id));
    await storage.removeItem(item.id);
    await cleanUp?.(item.payload);
  }

  function findNextItem(): Item | undefined {
    if (!useSessionStore.getState().session || !useConnectivityStore.getState().isConnected) {
      return undefined;
    }
    return getItems().find((item) => item.status !== 'refused' && isReady(item.payload));
  }

  function getFailureStatus(item: Item, error: unknown): Item['status'] {
    // After a 401 the item waits for the same user's next session.
    if (error instanceof ApiError && error.status === 401) return 'pending';
    const shouldRetry = isTransientError(error) && Date.now() - item.enqueuedAt < maxAgeMs;
    return shouldRetry ? 'retrying' : 'refused';
  }

  /** Resolves to false when the queue has to pause. */
  async function sendItem(item: Item): Promise<boolean> {
    const controller = new AbortController();
    activeAttempt = { id: item.id, controller };
    updateItem(item, { status: 'sending', progress: 0 });
    try {
      await send(item.payload, {
        signal: controller.signal,
        onProgress: (progress) => updateItem(item, { progress }),
      });
    } catch (error) {
      if (controller.signal.aborted) return true;
      const status = getFailureStatus(item, error);
      const failure = { status, errorCode: getErrorCode(error), progress: 0 } as const;
      updateItem(item, failure);
      if (status !== 'refused') return false;
      if (isCurrent(item)) await storage.saveItem({ ...item, ...failure });
      return true;
    }
    retryCount = 0;
    if (isCurrent(item)) await removeItem(item);
    return true;
  }

  function scheduleRetry(): void {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    retryTimer = setTimeout(flush, delayMs);
  }

  async function sendItems(): Promise<void> {
    isFlushQueued = false;
    clearTimeout(retryTimer);
    for (let item = findNextItem(); item; item = findNextItem()) {
      if (!(await sendItem(item))) return scheduleRetry();
    }
  }

  /** Resolves when every item that can be sent now has been tried. Never rejects. */
  function flush(): Promise<void> {
    if (isFlushQueued) return lastFlush;
    isFlushQueued = true;
    // Only a storage error rejects sendItems. The entry that it leaves behind is idempotent.
    lastFlush = lastFlush.then(sendItems).catch(scheduleRetry);
    return lastFlush;
  }

  /**
   * Adds an item, or replaces the item with the same `id` in its position. `id` is stored
   * unencrypted. If the storage write rejects, the item is still sent from memory.
   */
  async function enqueue(id: string, payload: Payload): Promise<void> {
    if (!isUserStorageOpen()) return;
    const items = getItems();
    const item: Item = {
      id,
      payload,
      sequence: findItem(id)?.sequence ?? (items.at(-1)?.sequence ?? 0) + 1,
      enqueuedAt: Date.now(),
      status: 'pending',
      errorCode: null,
      progress: 0,
    };
    setItems(findItem(id) ? items.map((old) => (old.id === id ? item : old)) : [...items, item]);
    try {
      await storage.saveItem(item);
    } finally {
      void flush();
    }
  }

  return {
    enqueue,
    flush,
    getItems,
    subscribe: store.subscribe,

    useItems: function useItems(): Item[] {
      return useStore(store);
    },

    /** Sends a failed item again now. */
    async retry(id: string): Promise<void> {
      const item = findItem(id);
      if (item && item.status !== 'sending') await enqueue(id, item.payload);
    },

    async discard(id: string): Promise<void> {
      const item = findItem(id);
      if (!item) return;
      if (activeAttempt?.id === id) activeAttempt.controller.abort();
      await removeItem(item);
      void flush();
    },

    async load(): Promise<void> {
      setItems(await storage.loadItems());
    },

    /** Stops sending and empties the memory. The stored entries remain. */
    unload(): void {
      activeAttempt?.controller.abort();
      clearTimeout(retryTimer);
      retryCount = 0;
      isFlushQueued = false;
      lastFlush = Promise.resolve();
      setItems([]);
    },
  };
}
