import type { ManagedOutbox } from './outboxes';

export const uploadOutbox: ManagedOutbox | null = null;
