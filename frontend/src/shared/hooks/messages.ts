import { onlineManager, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useSyncExternalStore } from 'react';
import { sendRequest } from '../api/client';
import { invalidateListQueries, queryClient } from '../api/queryClient';
import { useSocketStore } from '../api/socket';
import { messageOutbox, type UnsentMessage } from '../offline/messageOutbox';
import type { OutboxItem } from '../offline/outbox';
import {
  fetchOlderMessages,
  fetchThread,
  getThreadKey,
  refreshThreadHistory,
  scheduleThreadRefetch,
  type Thread,
} from '../offline/threadCache';
import { uploadOutbox, type DocumentDraft } from '../offline/uploadOutbox';
import { useSession } from '../stores/session';
import { enqueueUpload } from './documents';

/** The patient's messages, kept current through the thread's socket room. */
export function useThreadQuery(patientId: string) {
  const socket = useSocketStore((state) => state.socket);

  useEffect(() => {
    socket?.emit('thread:join', { patientId });
    return () => {
      if (socket?.connected) socket.emit('thread:leave', { patientId });
    };
  }, [socket, patientId]);

  return useQuery({
    queryKey: getThreadKey(patientId),
    queryFn: ({ signal }) => fetchThread(patientId, signal),
    // Adding an older page or a sent message must not make the thread count as fresh.
    staleTime: 0,
  });
}

/** Keeps the receipts and attachments of older messages current while the user reads them. */
export function useThreadHistoryRefresh(patientId: string, isHistoryVisible: boolean): void {
  useQuery({
    queryKey: [...getThreadKey(patientId), 'history'],
    // The messages go to the thread's own cache entry, so this one only tracks staleness.
    queryFn: ({ signal }) => refreshThreadHistory(patientId, signal).then(() => null),
    enabled: isHistoryVisible,
    meta: { persist: false },
  });
}

export function useOlderMessagesMutation(patientId: string) {
  return useMutation({ mutationFn: (cursor: string) => fetchOlderMessages(patientId, cursor) });
}

export function useUnsentMessages(patientId: string) {
  return messageOutbox.useItems().filter(({ payload }) => payload.patientId === patientId);
}

/** An attachment goes to the upload queue under the message's id, and the message waits for it. */
export async function enqueueMessage(
  message: Pick<UnsentMessage, 'patientId' | 'body'>,
  draft?: DocumentDraft | null,
): Promise<void> {
  const clientId = randomUUID();
  if (!draft) return messageOutbox.enqueue(clientId, { ...message, clientId });

  const { mimeType, sizeBytes } = draft.file;
  const attachment = { documentId: null, title: draft.title, mimeType, sizeBytes };
  // The upload is stored first, so that no stored message waits for a missing upload.
  await Promise.all([
    enqueueUpload(message.patientId, draft, clientId),
    messageOutbox.enqueue(clientId, { ...message, clientId, attachment }),
  ]);
}

/** The state of an upload that a failed storage write lost before a restart. */
const MISSING_UPLOAD = { status: 'refused', errorCode: 'file_missing', progress: 0 } as const;

/** The state and actions of an unsent message, which are its upload's while it waits for one. */
export function useMessageDelivery(message: OutboxItem<UnsentMessage>) {
  const upload = uploadOutbox.useItems().find(({ id }) => id === message.id);
  const isWaiting = message.payload.attachment?.documentId === null;
  const { status, errorCode, progress } = isWaiting ? (upload ?? MISSING_UPLOAD) : message;
  return {
    status,
    errorCode,
    uploadProgress: isWaiting && status === 'sending' ? progress : null,
    retry: () => (isWaiting ? uploadOutbox : messageOutbox).retry(message.id),
    discard: () =>
      Promise.all([messageOutbox.discard(message.id), uploadOutbox.discard(message.id)]),
  };
}

function useThreadPositionMutation(patientId: string, action: 'read' | 'resolve') {
  return useMutation({
    mutationFn: (sentAt: string) =>
      sendRequest('post', `/patients/{patientId}/messages/${action}`, {
        path: { patientId },
        body: { sentAt },
      }),
    onSuccess: () => {
      scheduleThreadRefetch(patientId);
      void invalidateListQueries();
    },
  });
}

/** Marks the thread read while its end is on screen and the app is unlocked and in front. */
export function useMarkThreadRead(patientId: string, thread: Thread, isEndVisible: boolean): void {
  const { userId } = useSession();
  const canFetch = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const { mutate: markRead } = useThreadPositionMutation(patientId, 'read');

  const lastReceived = thread.messages.findLast((message) => message.senderId !== userId);
  const unreadSentAt = lastReceived && !lastReceived.readBy[userId] ? lastReceived.sentAt : null;

  useEffect(() => {
    // A handover drops the thread from the cache one render before the list unmounts.
    const hasAccess = queryClient.getQueryData(getThreadKey(patientId)) !== undefined;
    if (unreadSentAt && isEndVisible && canFetch && hasAccess) markRead(unreadSentAt);
  }, [patientId, unreadSentAt, isEndVisible, canFetch, markRead]);
}

/** "No reply needed", for the patient's messages up to the given `sentAt`. */
export function useResolveThreadMutation(patientId: string) {
  return useThreadPositionMutation(patientId, 'resolve');
}

export function useThreadStatusQuery(patientId: string) {
  return useQuery({
    queryKey: [...getThreadKey(patientId), 'status'],
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/thread', { path: { patientId }, signal }),
  });
}
