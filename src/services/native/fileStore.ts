import { toShortFileName } from '@consorta/domain/attachmentRules';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStore, LocalFile } from '../fileTypes';

const DIRECTORY_NAME = 'attachments';
// The library reports a refused download only in its error's message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

/** Each file has its own directory, so that it is shared under the name that the user knows. */
function locateFile(root: Directory, { id, fileName, mimeType }: LocalFile): File {
  return new File(root, DIRECTORY_NAME, id, toShortFileName(fileName, mimeType));
}

/** Writes under another name first, so that an interrupted write never counts as the file. */
async function writeAtomically(target: File, write: (partialFile: File) => Promise<unknown>) {
  const directory = target.parentDirectory;
  directory.create({ intermediates: true, idempotent: true });
  const partialFile = new File(directory, 'partial');
  await write(partialFile);
  await partialFile.move(target, { overwrite: true });
}

function copyFile(source: File, target: File): Promise<void> {
  return writeAtomically(target, (partialFile) => source.copy(partialFile, { overwrite: true }));
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

export const nativeFileStore: FileStore = {
  async importFile(sourceUri, file) {
    const pickedFile = new File(sourceUri);
    await copyFile(pickedFile, locateFile(Paths.cache, file));
    // The pickers return a copy in the cache, which clearCache() would leave behind at sign-out.
    // Any other address may be the user's original.
    if (pickedFile.uri.startsWith(Paths.cache.uri)) {
      pickedFile.delete();
    }
  },
  async findFileUri(file) {
    const copies = [Paths.cache, Paths.document].map((root) => locateFile(root, file));
    return copies.find((copy) => copy.exists)?.uri;
  },
  async createDurableCopy(file) {
    const cachedCopy = locateFile(Paths.cache, file);
    const durableCopy = locateFile(Paths.document, file);
    if (cachedCopy.exists && !durableCopy.exists) {
      await copyFile(cachedCopy, durableCopy);
    }
  },
  async deleteDurableCopy(file) {
    deleteDirectory(locateFile(Paths.document, file).parentDirectory);
  },
  async deleteCachedCopy(file) {
    deleteDirectory(locateFile(Paths.cache, file).parentDirectory);
  },
  async clearCache() {
    deleteDirectory(new Directory(Paths.cache, DIRECTORY_NAME));
  },
  uploadFile(uri, { url, headers, signal, onProgress }) {
    return new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
  },
  async downloadFile(file, { url, headers, signal, onProgress }) {
    try {
      await writeAtomically(locateFile(Paths.cache, file), (partialFile) =>
        File.downloadFileAsync(url, partialFile, {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress(bytesWritten, totalBytes > 0 ? totalBytes : undefined),
        }),
      );
      return 200;
    } catch (error) {
      const [, status] = DOWNLOAD_STATUS_PATTERN.exec(String(error)) ?? [];
      if (status === undefined) {
        throw error;
      }
      return Number(status);
    }
  },
  shareFile: (uri, { fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
