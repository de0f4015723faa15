import { useSyncExternalStore } from 'react';
import { intakeOutbox } from './intakeOutbox';
import { messageOutbox } from './messageOutbox';
import { uploadOutbox } from './uploadOutbox';

interface ManagedOutbox {
  load(): Promise<void>;
  unload(): void;
  flush(): Promise<void>;
  getItems(): unknown[];
  subscribe(listener: () => void): () => void;
}

const outboxes: ManagedOutbox[] = [intakeOutbox, messageOutbox, uploadOutbox];

let areOutboxesLoaded = false;

/** Loaded outboxes are left as they are: they can hold items whose storage write failed. */
export async function loadOutboxes(): Promise<void> {
  if (areOutboxesLoaded) return;
  await Promise.all(outboxes.map((outbox) => outbox.load()));
  areOutboxesLoaded = true;
}

export function unloadOutboxes(): void {
  areOutboxesLoaded = false;
  outboxes.forEach((outbox) => outbox.unload());
}

export function flushOutboxes(): void {
  outboxes.forEach((outbox) => void outbox.flush());
}

function subscribeToOutboxes(listener: () => void): () => void {
  const subscriptions = outboxes.map((outbox) => outbox.subscribe(listener));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function getUnsentCount(): number {
  return outboxes.reduce((count, outbox) => count + outbox.getItems().length, 0);
}

/** The number of answers, messages and uploads that signing out would delete. */
export function useUnsentCount(): number {
  return useSyncExternalStore(subscribeToOutboxes, getUnsentCount);
}
