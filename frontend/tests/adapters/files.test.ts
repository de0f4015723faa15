import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { EncryptedFileStore } from '../../adapters/encryptedFileStore';
import { createFiles } from '../../adapters/files';
import { deleteTemporaryFiles, describePickedFile } from '../../adapters/temporaryFiles';
import { MissingFileError } from '../../src/shared/adapters';
import { clearFileSystem, listFiles, readAllFiles, writeCacheFile } from './support/fileSystem';
import { installNativeCrypto } from './support/nativeCrypto';

jest.mock('expo-secure-store', () => jest.requireActual('./support/nativeSecureStore'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = '%PDF- AMH result';
const REQUEST = { url: 'https://api.example/documents', headers: {}, fields: { title: 'AMH' } };

const files = createFiles(new EncryptedFileStore());
const upload = jest.spyOn(File.prototype, 'upload');

function enqueueReport(name = 'report.pdf') {
  const { uri } = writeCacheFile('DocumentPicker/copy.pdf', CONTENT);
  return files.enqueueFile(describePickedFile(uri, name, 'application/pdf'));
}

function getSharedFileName() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]).name;
}

beforeAll(installNativeCrypto);

beforeEach(() => {
  clearFileSystem();
  jest.clearAllMocks();
});

describe('picking', () => {
  test('the size comes from the copy on disk', async () => {
    const { uri } = writeCacheFile('DocumentPicker/copy.pdf', CONTENT);
    (getDocumentAsync as jest.Mock).mockResolvedValue({
      assets: [{ uri, name: 'a.pdf', size: 1 }],
    });

    expect(await files.pickDocument(['application/pdf'])).toMatchObject({
      status: 'picked',
      file: { name: 'a.pdf', sizeBytes: CONTENT.length },
    });
  });

  test('no copy of a picked document survives a wipe', async () => {
    // Like the native modules: iOS makes a copy of its own, and the option adds one to the cache.
    (getDocumentAsync as jest.Mock).mockImplementation(async ({ copyToCacheDirectory = true }) => {
      let file = Platform.OS === 'ios' ? writeCacheFile('SystemInbox/a.pdf', CONTENT) : undefined;
      if (copyToCacheDirectory) file = writeCacheFile('DocumentPicker/copy.pdf', CONTENT);
      return { assets: [{ uri: file?.uri, name: 'a.pdf' }] };
    });
    await files.pickDocument(['application/pdf']);

    deleteTemporaryFiles();

    expect(listFiles()).toEqual([]);
  });

  test('a dismissed photo picker is reported as cancelled', async () => {
    (getMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ status: 'undetermined' });
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickPhoto()).toEqual({ status: 'cancelled' });
  });

  test('a pending photo is returned like a picked one', async () => {
    const { uri } = writeCacheFile('ImagePicker/copy.jpg', CONTENT);
    (getPendingResultAsync as jest.Mock).mockResolvedValue({ assets: [{ uri }] });

    expect(await files.consumePendingPhoto()).toMatchObject({ status: 'picked', file: { uri } });
  });

  test.each([null, { code: 'ERR_PICK', message: '' }])(
    'a pending result of %j is reported as cancelled',
    async (result) => {
      jest.mocked(getPendingResultAsync).mockResolvedValue(result);

      expect(await files.consumePendingPhoto()).toEqual({ status: 'cancelled' });
    },
  );

  test('blocked photo access is reported as denied', async () => {
    const permission = { status: 'denied', canAskAgain: false };
    (getMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue(permission);

    expect(await files.pickPhoto()).toEqual({ status: 'denied' });
  });
});

describe('the queue', () => {
  test('enqueueFile leaves only ciphertext on disk', async () => {
    await enqueueReport();

    expect(listFiles()).toHaveLength(1);
    expect(readAllFiles()).not.toContain(CONTENT);
  });

  test('deleteQueuedFile leaves nothing', async () => {
    await files.deleteQueuedFile(await enqueueReport());

    expect(listFiles()).toEqual([]);
  });
});

describe('uploading', () => {
  test('sends the original bytes as the part "file" and returns any status', async () => {
    upload.mockImplementation(async function (this: File) {
      return { status: 413, body: this.textSync(), headers: {} };
    });

    const response = await files.uploadFile({ ...REQUEST, file: await enqueueReport() });

    expect(response).toEqual({ status: 413, body: CONTENT });
    expect(upload.mock.lastCall![1]).toMatchObject({
      fieldName: 'file',
      parameters: REQUEST.fields,
    });
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    upload.mockImplementation(async (_url, options) => {
      options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
      return { status: 201, body: '', headers: {} };
    });

    await files.uploadFile({ ...REQUEST, file: await enqueueReport(), onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('a file that is not in the queue rejects with MissingFileError', async () => {
    const file = await enqueueReport();
    await files.deleteQueuedFile(file);

    await expect(files.uploadFile({ ...REQUEST, file })).rejects.toThrow(MissingFileError);
  });

  test('a network error deletes the plaintext copy and keeps the queued file', async () => {
    upload.mockRejectedValue(new Error('connection lost'));
    const file = await enqueueReport();

    await expect(files.uploadFile({ ...REQUEST, file })).rejects.toThrow('connection lost');

    expect(listFiles()).toHaveLength(1);
    expect(readAllFiles()).not.toContain(CONTENT);
  });
});

describe('sharing', () => {
  const download = { url: REQUEST.url, fileName: 'scan.pdf', mimeType: 'application/pdf' };

  test('the download outlives the share sheet on Android only', async () => {
    await files.downloadAndShareFile(download);

    expect(listFiles()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  test('a wipe deletes a shared copy at once', async () => {
    await files.downloadAndShareFile(download);

    deleteTemporaryFiles();

    expect(listFiles()).toEqual([]);
  });

  test('the download is deleted when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('share failed'));

    await expect(files.downloadAndShareFile(download)).rejects.toThrow('share failed');

    expect(listFiles()).toEqual([]);
  });

  test.each([
    ['../a/"b".pdf', '_a__b_.pdf'],
    ['रिपोर्ट 1.pdf', 'रिपोर्ट 1.pdf'],
    ['AMH [final] ^2.pdf', 'AMH _final_ _2.pdf'],
    ['..', 'file'],
    [`${'a'.repeat(120)}.pdf`, `${'a'.repeat(60)}.pdf`],
  ])('the file name %s is shared as %s', async (fileName, expectedName) => {
    await files.downloadAndShareFile({ ...download, fileName });

    expect(getSharedFileName()).toBe(expectedName);
  });

  test('a printed PDF is shared under its file name, then deleted', async () => {
    const { uri } = writeCacheFile('Print/output.pdf', CONTENT);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

    await files.shareHtmlAsPdf({ html: '<p>Paid</p>', fileName: 'Receipt.pdf' });
    jest.runOnlyPendingTimers();

    expect(getSharedFileName()).toBe('Receipt.pdf');
    expect(listFiles()).toEqual([]);
  });
});
