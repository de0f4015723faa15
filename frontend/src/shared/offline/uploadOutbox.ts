import { getAdapters } from '../adapterRegistry';
import { MissingFileError, type QueuedFile } from '../adapters';
import {
  getApiUrl,
  getAuthorizationHeaders,
  getSessionToken,
  reportRejectedToken,
} from '../api/client';
import { ApiError } from '../api/errors';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { messageOutbox } from './messageOutbox';
import { createOutbox } from './outbox';

const UPLOAD_MAX_AGE_MS = 24 * 60 * 60 * 1_000;

export interface DocumentDraft extends Pick<Schemas['DocumentEdit'], 'category' | 'title'> {
  file: QueuedFile;
}

export interface UnsentUpload extends DocumentDraft {
  /** The id of the outbox item. An attachment shares it with its message. */
  clientId: string;
  patientId: string;
}

/** A missing file is a refusal: as a network error it would block the queue for a day. */
function convertUploadError(error: unknown): ApiError {
  return error instanceof MissingFileError
    ? new ApiError(422, { code: 'file_missing' })
    : new ApiError(null);
}

/** Makes the message that waits for this upload ready to send, if there is one. */
async function linkAttachment(clientId: string, document: Schemas['DocumentResponse']) {
  const message = messageOutbox.getItems().find((item) => item.id === clientId)?.payload;
  if (!message) return;
  const { id: documentId, title, mimeType, sizeBytes } = document;
  const attachment = { documentId, title, mimeType, sizeBytes };
  await messageOutbox.enqueue(clientId, { ...message, attachment });
}

/** Deleting a document removes it from its message, which leaves the text if there is any. */
async function removeAttachment(clientId: string) {
  const message = messageOutbox.getItems().find((item) => item.id === clientId)?.payload;
  if (message?.body) await messageOutbox.enqueue(clientId, { ...message, attachment: undefined });
  else await messageOutbox.discard(clientId);
}

export const uploadOutbox = createOutbox<UnsentUpload>({
  name: 'uploads',
  version: 1,
  maxAgeMs: UPLOAD_MAX_AGE_MS,
  async send({ file, ...fields }, { signal, onProgress }) {
    const url = getApiUrl('/documents');
    const token = getSessionToken();
    const headers = getAuthorizationHeaders(token);
    const { status, body } = await getAdapters()
      .files.uploadFile({ file, url, headers, fields, signal, onProgress })
      .catch((error: unknown) => Promise.reject(convertUploadError(error)));
    if (status === 401) reportRejectedToken(token);
    if (status === 201) {
      await linkAttachment(fields.clientId, JSON.parse(body));
    } else {
      const error = ApiError.fromText(status, body);
      // With this code, an earlier attempt arrived and the user has deleted its document since.
      if (error.code !== 'record_deleted') throw error;
      await removeAttachment(fields.clientId);
    }
    // The item stays listed until the stored document can replace it.
    await queryClient.invalidateQueries({
      queryKey: queryKeys.patient(fields.patientId, 'documents'),
    });
  },
  cleanUp: ({ file }) => getAdapters().files.deleteQueuedFile(file),
});
