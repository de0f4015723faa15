import type { ManagedOutbox } from './outboxes';

export const messageOutbox: ManagedOutbox | null = null;
