import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAdapters } from '../adapters';
import { getApiUrl, getAuthorizationHeaders, sendRequest } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { uploadOutbox, type DocumentDraft } from '../offline/uploadOutbox';
import { useDeletableRecord } from './records';
import { usePagedQuery } from './usePagedQuery';
import { usePatientMutation } from './usePatientMutation';

export type PatientDocument = Schemas['DocumentResponse'];
export type DocumentCategory = Schemas['DocumentCategory'];

/** `id` distinguishes attempts in a query key, which must not hold the password. */
export interface PasswordAttempt {
  id: string;
  password: string;
}

const RENDER_TIMEOUT_MS = 60_000;
const PAGE_CACHE_TIME_MS = 30_000;
const THUMBNAIL_CACHE_TIME_MS = 10 * 60_000;
/** A stored file never changes, and its images stay out of the persisted cache. */
const IMAGE_QUERY_OPTIONS = { staleTime: 'static', meta: { persist: false } } as const;

export function useDocumentsQuery(patientId: string, category?: DocumentCategory) {
  return usePagedQuery({
    queryKey: queryKeys.patient(patientId, 'documents', category ?? 'all'),
    fetchPage: ({ cursor, signal }) =>
      sendRequest('get', '/patients/{patientId}/documents', {
        path: { patientId },
        query: { category, cursor },
        signal,
      }),
  });
}

function deleteDocument(documentId: string) {
  return sendRequest('delete', '/documents/{documentId}', { path: { documentId } });
}

export function useDeleteDocumentMutation({ id, patientId }: PatientDocument) {
  return usePatientMutation(patientId, () => deleteDocument(id));
}

export function useDocument(documentId: string) {
  return useDeletableRecord<PatientDocument>(
    {
      queryKey: queryKeys.record('document', documentId),
      queryFn: ({ signal }) =>
        sendRequest('get', '/documents/{documentId}/metadata', { path: { documentId }, signal }),
    },
    () => deleteDocument(documentId),
  );
}

/** A scan has none: an ultrasound can be of a lost pregnancy, so it appears only when opened. */
export function useThumbnailQuery({ id, patientId, category }: PatientDocument) {
  return useQuery({
    ...IMAGE_QUERY_OPTIONS,
    queryKey: queryKeys.patient(patientId, 'document-thumbnail', id, category),
    queryFn: ({ signal }) =>
      sendRequest('get', '/documents/{documentId}/thumbnail', {
        path: { documentId: id },
        timeoutMs: RENDER_TIMEOUT_MS,
        signal,
      }),
    gcTime: THUMBNAIL_CACHE_TIME_MS,
    enabled: category !== 'scan',
  });
}

function getPageQueryOptions(
  { id, patientId }: PatientDocument,
  pageNumber: number,
  attempt: PasswordAttempt | undefined,
) {
  return queryOptions({
    ...IMAGE_QUERY_OPTIONS,
    queryKey: queryKeys.patient(patientId, 'document-page', id, pageNumber, attempt?.id),
    queryFn: ({ signal }) =>
      sendRequest('post', '/documents/{documentId}/render', {
        path: { documentId: id },
        body: { pageNumber, password: attempt?.password },
        timeoutMs: RENDER_TIMEOUT_MS,
        signal,
      }),
    // The query function holds the password, so a protected page is dropped with its screen.
    gcTime: attempt ? 0 : PAGE_CACHE_TIME_MS,
  });
}

/** One rendered page. The following page loads in the background. */
export function useDocumentPageQuery(
  document: PatientDocument,
  pageNumber: number,
  attempt?: PasswordAttempt,
) {
  const query = useQuery(getPageQueryOptions(document, pageNumber, attempt));
  useQuery({
    ...getPageQueryOptions(document, pageNumber + 1, attempt),
    enabled: pageNumber < (query.data?.pageCount ?? 0),
  });
  return query;
}

export function useEditDocumentMutation({ id, patientId }: PatientDocument) {
  return usePatientMutation(patientId, (body: Schemas['DocumentEdit']) =>
    sendRequest('patch', '/documents/{documentId}', { path: { documentId: id }, body }),
  );
}

export function useShareDocumentMutation({ id, fileName, mimeType }: PatientDocument) {
  const { files } = useAdapters();
  return useMutation({
    mutationFn: () =>
      files.downloadAndShareFile({
        url: getApiUrl(`/documents/${id}`),
        headers: getAuthorizationHeaders(),
        fileName,
        mimeType,
      }),
  });
}

export function useUnsentUploads(patientId: string) {
  return uploadOutbox.useItems().filter(({ payload }) => payload.patientId === patientId);
}

export function enqueueUpload(patientId: string, draft: DocumentDraft, clientId = randomUUID()) {
  return uploadOutbox.enqueue(clientId, { ...draft, clientId, patientId });
}
