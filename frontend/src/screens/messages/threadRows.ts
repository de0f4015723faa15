import { getDateKey, toZonedMoment } from '../../shared/format/dateTime';
import type { UnsentMessage } from '../../shared/offline/messageOutbox';
import type { OutboxItem } from '../../shared/offline/outbox';
import type { Message } from '../../shared/offline/threadCache';

export type ThreadRow = {
  /** A message keeps its key when it is sent, so its row stays in place. */
  key: string;
  /** The date to show above the row, when it is the first of its day. */
  dateKey: string | null;
} & (
  | { type: 'own' | 'received'; message: Message }
  | { type: 'unsent'; item: OutboxItem<UnsentMessage> }
);

/** The stored messages followed by the unsent ones, oldest first. */
export function buildThreadRows(
  messages: Message[],
  unsentMessages: OutboxItem<UnsentMessage>[],
  userId: string,
): ThreadRow[] {
  const rows = new Map<string, ThreadRow>();
  let endOfDay = -Infinity;

  // Converts time zones once a day instead of once a message.
  function getSeparatorDate(time: number): string | null {
    if (time <= endOfDay) return null;
    endOfDay = toZonedMoment(time).endOf('day').valueOf();
    return getDateKey(time);
  }

  for (const message of messages) {
    const key = `${message.senderId}:${message.clientId}`;
    const type = message.senderId === userId ? 'own' : 'received';
    rows.set(key, { key, type, message, dateKey: getSeparatorDate(Date.parse(message.sentAt)) });
  }
  for (const item of unsentMessages) {
    const key = `${userId}:${item.payload.clientId}`;
    // When only the response was lost, a fetch returns the message while it is still queued.
    if (rows.has(key)) continue;
    rows.set(key, { key, type: 'unsent', item, dateKey: getSeparatorDate(item.enqueuedAt) });
  }
  return [...rows.values()];
}
