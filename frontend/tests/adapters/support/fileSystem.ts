/** Helpers for the in-memory file system of jest-expo. */
import { Directory, File, Paths } from 'expo-file-system';

export function listFiles(directories = [Paths.document, Paths.cache]): File[] {
  return directories
    .flatMap((directory) => directory.list())
    .flatMap((entry) => (entry instanceof Directory ? listFiles([entry]) : [entry]));
}

/** Every file's bytes, concatenated, for substring checks. */
export function readAllFiles(): string {
  return Buffer.concat(listFiles().map((file) => file.bytesSync())).toString('latin1');
}

export function clearFileSystem(): void {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export function writeCacheFile(path: string, content: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}
