import type { ManagedOutbox } from './outboxes';

export const intakeOutbox: ManagedOutbox | null = null;
