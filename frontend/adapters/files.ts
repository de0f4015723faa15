import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MissingFileError, type FilesAdapter, type PickResult } from '../src/shared/adapters';
import type { EncryptedFileStore } from './encryptedFileStore';
import { toPermissionState } from './permissions';
import {
  deleteIfExists,
  describePickedFile,
  moveToCache,
  withTemporaryFile,
} from './temporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** On Android the receiving app can still be reading the file after the share sheet has closed. */
const SHARED_FILE_RETENTION_MS = Platform.OS === 'android' ? 10 * 60_000 : 0;

function shareTemporaryFile(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => Promise<unknown>,
): Promise<void> {
  async function shareFile(file: File) {
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  }
  return withTemporaryFile(fileName, shareFile, SHARED_FILE_RETENTION_MS);
}

function toPickResult({ assets }: ImagePickerResult): PickResult {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', file: describePickedFile(asset.uri, asset.fileName, asset.mimeType) };
}

export function createFiles(store: EncryptedFileStore): FilesAdapter {
  return {
    async pickDocument(mimeTypes) {
      // iOS always makes its own copy outside the cache directory, which a second would leave there.
      const copyToCacheDirectory = Platform.OS !== 'ios';
      const asset = (await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory }))
        .assets?.[0];
      if (!asset) return { status: 'cancelled' };
      const uri = copyToCacheDirectory ? asset.uri : await moveToCache(asset.uri);
      return { status: 'picked', file: describePickedFile(uri, asset.name, asset.mimeType) };
    },

    async pickPhoto() {
      // The system picker needs no access to the library, so none is requested. An explicit
      // refusal in the system settings is still respected.
      if (toPermissionState(await getMediaLibraryPermissionsAsync()) === 'blocked') {
        return { status: 'denied' };
      }
      return toPickResult(await launchImageLibraryAsync({ mediaTypes: 'images' }));
    },

    async consumePendingPhoto() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? toPickResult(result) : { status: 'cancelled' };
    },

    deletePickedFile: async (file) => deleteIfExists(new File(file.uri)),

    async enqueueFile({ uri, ...metadata }) {
      const id = randomUUID();
      const source = new File(uri);
      await store.write('uploads', id, await source.bytes());
      // Not in `finally`: after a failed write the user can retry with the same copy.
      source.delete();
      return { id, ...metadata };
    },

    deleteQueuedFile: (file) => store.remove('uploads', file.id),

    uploadFile: ({ file, url, headers, fields, onProgress, signal }) =>
      withTemporaryFile(file.name, async (copy) => {
        const bytes = await store.read('uploads', file.id);
        if (bytes === null) throw new MissingFileError(file.id);
        copy.write(bytes);
        const { status, body } = await copy.upload(url, {
          uploadType: UploadType.MULTIPART,
          fieldName: 'file',
          mimeType: file.mimeType,
          parameters: fields,
          headers,
          // An iOS background session waits for a connection for days instead of failing, and
          // keeps the plaintext body on disk meanwhile.
          sessionType: 'foreground',
          signal,
          onProgress: ({ bytesSent, totalBytes }) => {
            if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
          },
        });
        return { status, body };
      }),

    downloadAndShareFile: ({ url, headers, fileName, mimeType }) =>
      shareTemporaryFile(fileName, mimeType, (copy) =>
        File.downloadFileAsync(url, copy, { headers }),
      ),

    shareHtmlAsPdf: ({ html, fileName }) =>
      shareTemporaryFile(fileName, 'application/pdf', async (copy) => {
        const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
        await new File(uri).move(copy);
      }),
  };
}
