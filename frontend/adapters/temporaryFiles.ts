/** The plaintext copies that exist only while a file is picked, uploaded or shared. */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile } from '../src/shared/adapters';

const TRANSFER_DIRECTORY_NAME = 'transfers';
/** The cache subdirectories in which Expo's modules leave their own copies. */
const MODULE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImagePicker', 'Print', 'uploads'];
// A code point takes up to 4 bytes, and a file name up to 255.
const MAX_BASE_NAME_LENGTH = 60;

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteTemporaryFiles(): void {
  for (const name of [TRANSFER_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
}

/**
 * Makes `fileName` safe as a path segment, in the multipart header that iOS does not escape, and
 * for Android's `URI.create`, which throws on the `[`, `]` and `^` that expo-file-system leaves.
 */
function sanitizeFileName(fileName: string): string {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\u0000-\u001f"%*/:<>?[\\\]^|]/g, '_')
    .replace(/^\.+/, '');
  return ([...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') || 'file') + extension;
}

/**
 * Calls `operation` with a path that does not exist yet. The file is deleted at once after a
 * failure, and `retentionMs` after a success.
 */
export async function withTemporaryFile<Result>(
  fileName: string,
  operation: (file: File) => Promise<Result>,
  retentionMs = 0,
): Promise<Result> {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  let isRetained = false;
  try {
    const result = await operation(new File(directory, sanitizeFileName(fileName)));
    isRetained = retentionMs > 0;
    return result;
  } finally {
    if (isRetained) setTimeout(() => deleteIfExists(directory), retentionMs);
    else deleteIfExists(directory);
  }
}

/** Moves a file to where `deleteTemporaryFiles` finds it, or deletes it. Returns its new URI. */
export async function moveToCache(uri: string): Promise<string> {
  const source = new File(uri);
  const destination = new File(
    Paths.cache,
    TRANSFER_DIRECTORY_NAME,
    randomUUID() + source.extension,
  );
  try {
    destination.parentDirectory.create({ idempotent: true });
    await source.move(destination);
    return destination.uri;
  } catch (error) {
    deleteIfExists(source);
    throw error;
  }
}

/** Measures the copy on disk, because a picker can report the size of the original. */
export function describePickedFile(
  uri: string,
  name?: string | null,
  mimeType?: string,
): PickedFile {
  const file = new File(uri);
  return {
    uri,
    name: name ?? file.name,
    mimeType: mimeType ?? 'application/octet-stream',
    sizeBytes: file.size,
  };
}
