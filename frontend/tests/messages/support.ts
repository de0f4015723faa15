import type { Schemas } from '../../src/shared/api/types';
import type { Message } from '../../src/shared/offline/threadCache';
import { stubRoute } from '../support/api';
import { patient } from '../support/fixtures';

const FIRST_SENT_AT = Date.parse('2027-01-04T09:00:00Z');

export const FROM_DOCTOR = {
  senderId: 'doctor-1',
  senderRole: 'doctor',
  senderName: 'Dr Helen Marsh',
} as const;

/** A message from the patient, sent `index` milliseconds after the first. */
export function createMessage(index: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${index}`,
    threadId: 'thread-1',
    senderId: 'patient-1',
    senderRole: 'patient',
    senderName: null,
    body: `Message ${index}`,
    attachmentId: null,
    attachment: null,
    clientId: `client-${index}`,
    sentAt: new Date(FIRST_SENT_AT + index).toISOString(),
    readBy: {},
    ...overrides,
  };
}

export function createMessages(count: number, overrides: Partial<Message> = {}): Message[] {
  return Array.from({ length: count }, (_, index) => createMessage(index, overrides));
}

/** Serves `messages`, oldest first, which the test can change. A send appends to it. */
export function stubThread(messages: Message[], pageSize = 50) {
  stubRoute('get', '/patients/{patientId}', patient);
  return {
    list: stubRoute('get', '/patients/{patientId}/messages', ({ query: { after, cursor } }) => {
      const matches = messages
        .filter(({ sentAt }) => (!after || sentAt > after) && (!cursor || sentAt < cursor))
        .reverse();
      const items = matches.slice(0, pageSize);
      return { items, nextCursor: matches.length > pageSize ? items.at(-1)!.sentAt : null };
    }),
    send: stubRoute('post', '/patients/{patientId}/messages', ({ body: { body, clientId } }) => {
      const message = createMessage(messages.length, { body, clientId });
      messages.push(message);
      return message;
    }),
    markRead: stubRoute('post', '/patients/{patientId}/messages/read', undefined),
  };
}

export function createInboxRow(
  index: number,
  overrides: Partial<Schemas['InboxRow']> = {},
): Schemas['InboxRow'] {
  return {
    patientId: `patient-${index}`,
    fullName: `Patient ${index}`,
    status: 'active',
    unreadCount: 0,
    needsReply: false,
    lastMessage: null,
    ...overrides,
  };
}
