import { sendRequest } from '../api/client';
import type { Schemas } from '../api/types';
import { createOutbox } from './outbox';
import { addSentMessage, scheduleThreadRefetch } from './threadCache';

export interface UnsentMessage {
  /** The id of the outbox item. The server stores one message for each. */
  clientId: string;
  patientId: string;
  body: string;
  /** `documentId` is null until the file has been uploaded. */
  attachment?: Schemas['AttachmentResponse'] & { documentId: string | null };
}

export const messageOutbox = createOutbox<UnsentMessage>({
  name: 'messages',
  version: 1,
  isReady: ({ attachment }) => attachment?.documentId !== null,
  async send({ clientId, patientId, body, attachment }, { signal }) {
    const message = await sendRequest('post', '/patients/{patientId}/messages', {
      path: { patientId },
      body: { clientId, body, attachmentId: attachment?.documentId },
      signal,
    });
    addSentMessage(patientId, message);
    scheduleThreadRefetch(patientId);
  },
});
