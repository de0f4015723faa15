import { sendRequest } from '../api/client';
import { canRefetchAutomatically, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';

export type Message = Schemas['MessageResponse'];

export interface Thread {
  /** Oldest first. */
  messages: Message[];
  /** No message up to this time is missing. A send's response never advances it. */
  lastFetchedSentAt: string | null;
  /** The cursor of the page before `messages`, or null at the start of the thread. */
  olderCursor: string | null;
}

/** The latest messages are fetched again, because their receipts and attachments still change. */
const REFRESHED_MESSAGE_COUNT = 20;
/** One change causes several socket events, which share one refetch. */
const REFETCH_DELAY_MS = 50;

const scheduledPatientIds = new Set<string>();

/** Also the prefix of every other query about the thread. */
export function getThreadKey(patientId: string) {
  return queryKeys.patient(patientId, 'thread');
}

/** Whether the other side has read it: the patient for a reply, otherwise any staff member. */
export function isReadByRecipient(message: Message, patientId: string): boolean {
  const readerIds = Object.keys(message.readBy);
  return message.senderRole === 'patient' ? readerIds.length > 0 : readerIds.includes(patientId);
}

/** The union in `sentAt` order. For a message in both lists, the later list wins. */
function mergeMessages(...lists: Message[][]): Message[] {
  const messagesById = new Map(lists.flat().map((message) => [message.id, message]));
  return [...messagesById.values()].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
}

function fetchPage(
  patientId: string,
  query: { after?: string; cursor?: string },
  signal?: AbortSignal,
) {
  return sendRequest('get', '/patients/{patientId}/messages', {
    path: { patientId },
    query,
    signal,
  });
}

/** Pages arrive newest first, so a catch-up is complete only after its last page. */
async function fetchMessagesAfter(patientId: string, after: string, signal: AbortSignal) {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(patientId, { after, cursor }, signal);
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages;
}

/** The latest `after` value whose result includes `message`. */
function getBoundBefore(message: Message): string {
  return new Date(Date.parse(message.sentAt) - 1).toISOString();
}

/** The exclusive bound of a catch-up: `lastFetchedSentAt`, less the messages that may change. */
function getCatchUpBound(thread: Thread, patientId: string): string | undefined {
  const { messages, lastFetchedSentAt } = thread;
  const lastFetchedIndex = messages.findLastIndex(({ sentAt }) => sentAt === lastFetchedSentAt);
  if (lastFetchedIndex < 0) return undefined;
  const firstChangingMessage = messages.find(
    (message, index) =>
      index > lastFetchedIndex - REFRESHED_MESSAGE_COUNT || !isReadByRecipient(message, patientId),
  );
  return firstChangingMessage && getBoundBefore(firstChangingMessage);
}

/** Fetches the latest page, or only what the cached thread lacks. */
export async function fetchThread(patientId: string, signal: AbortSignal): Promise<Thread> {
  const getCachedThread = () => queryClient.getQueryData<Thread>(getThreadKey(patientId));
  const previousThread = getCachedThread();
  const after = previousThread && getCatchUpBound(previousThread, patientId);

  if (!previousThread || after === undefined) {
    const { items, nextCursor } = await fetchPage(patientId, {}, signal);
    return {
      messages: mergeMessages(getCachedThread()?.messages ?? [], items),
      lastFetchedSentAt: items[0]?.sentAt ?? null,
      olderCursor: nextCursor,
    };
  }

  const newMessages = await fetchMessagesAfter(patientId, after, signal);
  // An older page or a sent message may have been added during the request.
  const thread = getCachedThread() ?? previousThread;
  return {
    ...thread,
    messages: mergeMessages(thread.messages, newMessages),
    lastFetchedSentAt: newMessages[0]?.sentAt ?? thread.lastFetchedSentAt,
  };
}

function updateThread(patientId: string, update: (thread: Thread) => Thread): void {
  queryClient.setQueryData<Thread>(getThreadKey(patientId), (thread) => thread && update(thread));
}

export async function fetchOlderMessages(patientId: string, cursor: string): Promise<void> {
  const { items, nextCursor } = await fetchPage(patientId, { cursor });
  updateThread(patientId, (thread) => ({
    ...thread,
    messages: mergeMessages(items, thread.messages),
    olderCursor: nextCursor,
  }));
}

/** Fetches the cached messages that a catch-up skips, for their receipts and attachments. */
export async function refreshThreadHistory(patientId: string, signal: AbortSignal): Promise<void> {
  const messages = queryClient.getQueryData<Thread>(getThreadKey(patientId))?.messages ?? [];
  if (!messages[0] || messages.length <= REFRESHED_MESSAGE_COUNT) return;
  const freshMessages = await fetchMessagesAfter(patientId, getBoundBefore(messages[0]), signal);
  updateThread(patientId, (thread) => ({
    ...thread,
    messages: mergeMessages(thread.messages, freshMessages),
  }));
}

export function addSentMessage(patientId: string, message: Message): void {
  updateThread(patientId, (thread) => ({
    ...thread,
    messages: mergeMessages([message], thread.messages),
  }));
}

export function scheduleThreadRefetch(patientId: string): void {
  if (scheduledPatientIds.has(patientId)) return;
  scheduledPatientIds.add(patientId);
  setTimeout(async () => {
    scheduledPatientIds.delete(patientId);
    const queryKey = getThreadKey(patientId);
    // An invalidation does not restart a first fetch, whose response may predate the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey, predicate: canRefetchAutomatically });
  }, REFETCH_DELAY_MS);
}
