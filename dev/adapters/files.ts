/** Picks files through a file input and queues them in Cache Storage, which survives a reload. */
import {
  MissingFileError,
  type FilesAdapter,
  type PickedFile,
  type PickResult,
  type QueuedFile,
} from '@anara/frontend/src/shared/adapters';
import { deviceLog, previewDevice } from './previewDevice';

const QUEUE_CACHE_NAME = 'upload-queue';

export function createPickedFile(blob: Blob, name: string): PickedFile {
  const mimeType = blob.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), name, mimeType, sizeBytes: blob.size };
}

export async function deleteQueuedFiles(): Promise<void> {
  await caches.delete(QUEUE_CACHE_NAME);
}

function openFileInput(accept: string): Promise<PickResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { status: 'picked', file: createPickedFile(file, file.name) }
          : { status: 'cancelled' },
      );
    };
    input.click();
  });
}

async function readQueuedFile(file: QueuedFile): Promise<Blob> {
  const response = await caches.match(file.id, { cacheName: QUEUE_CACHE_NAME });
  if (!response) throw new MissingFileError(file.id);
  return response.blob();
}

function saveDownload(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const files: FilesAdapter = {
  pickDocument: (mimeTypes) => openFileInput(mimeTypes.join(',')),

  pickPhoto: async () =>
    previewDevice.getSettings().photoPermission === 'granted'
      ? openFileInput('image/*')
      : { status: 'denied' },

  consumePendingPhoto: async () => ({ status: 'cancelled' }),

  deletePickedFile: async (file) => URL.revokeObjectURL(file.uri),

  async enqueueFile({ uri, ...metadata }) {
    const id = crypto.randomUUID();
    const blob = await (await fetch(uri)).blob();
    await (await caches.open(QUEUE_CACHE_NAME)).put(id, new Response(blob));
    URL.revokeObjectURL(uri);
    return { id, ...metadata };
  },

  async deleteQueuedFile(file) {
    await (await caches.open(QUEUE_CACHE_NAME)).delete(file.id);
  },

  async uploadFile({ file, url, headers, fields, onProgress, signal }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await readQueuedFile(file), file.name);
    signal?.throwIfAborted();

    // fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = (event) => onProgress?.(event.loaded / event.total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error('upload failed with a network error'));
      request.onabort = () => reject(new Error('upload was aborted'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  async downloadAndShareFile({ url, headers, fileName, mimeType }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download failed with status=${response.status}`);
    saveDownload(await response.blob(), fileName);
    deviceLog.sharedFiles.push({ fileName, mimeType });
  },

  async shareHtmlAsPdf({ html, fileName }) {
    saveDownload(new Blob([html], { type: 'text/html' }), `${fileName}.html`);
    deviceLog.sharedFiles.push({ fileName, mimeType: 'application/pdf', html });
  },
};
