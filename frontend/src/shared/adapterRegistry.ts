import type { NativeAdapters } from './adapters';

let registeredAdapters: NativeAdapters | null = null;

export function registerAdapters(adapters: NativeAdapters): void {
  registeredAdapters = adapters;
}

/** For code that runs outside React, such as an outbox. Components call `useAdapters`. */
export function getAdapters(): NativeAdapters {
  if (registeredAdapters === null) {
    throw new Error('getAdapters was called before registerAdapters');
  }
  return registeredAdapters;
}
