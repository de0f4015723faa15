import type { PropsWithChildren } from 'react';

/** Wraps the whole app, sheets and dialogs included. */
export function LockGate({ children }: PropsWithChildren) {
  return children;
}
