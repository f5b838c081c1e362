import type { FileMimeType } from '@consorta/domain/attachmentRules';
import type { ComponentType } from 'react';

/** An attachment or a downloaded document. */
export interface LocalFile {
  id: string;
  fileName: string;
  mimeType: FileMimeType;
}

export type FileSource = 'camera' | 'photoLibrary' | 'documents';

export interface PickedFile {
  /** Temporary. */
  uri: string;
  fileName: string;
  mimeType: string | undefined;
  sizeBytes: number;
}

export interface FilePicker {
  /** Asks for the permission that `source` needs. Resolves to no files when the user cancels. */
  pickFiles(source: FileSource, maxCount: number): Promise<PickedFile[] | 'permissionDenied'>;
  /** Returns, once, the photos that arrived after Android ended the app behind the picker. */
  recoverPhotos(): Promise<PickedFile[]>;
  /** Resolves to undefined when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | undefined>;
  openSystemSettings(): Promise<void>;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** A download passes `totalBytes` when the server has announced it. */
  onProgress(transferredBytes: number, totalBytes?: number): void;
}

/**
 * Picked and downloaded files are in a cache, which the system may empty. A file that is still to be
 * sent also has a durable copy. Both go by the file's ID, because iOS moves the app's directories.
 */
export interface FileStore {
  importFile(sourceUri: string, file: LocalFile): Promise<void>;
  findFileUri(file: LocalFile): Promise<string | undefined>;
  /** Does nothing when the copy exists, or the file is not in the cache. */
  createDurableCopy(file: LocalFile): Promise<void>;
  deleteDurableCopy(file: LocalFile): Promise<void>;
  deleteCachedCopy(file: LocalFile): Promise<void>;
  clearCache(): Promise<void>;
  /** Sends a PUT. Resolves on any status, and rejects when no answer arrives. */
  uploadFile(uri: string, transfer: Transfer): Promise<{ status: number; body: string }>;
  /** Resolves to the status, and caches the file only when it is whole. */
  downloadFile(file: LocalFile, transfer: Transfer): Promise<number>;
  shareFile(uri: string, file: LocalFile): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

export interface FileServices {
  filePicker: FilePicker;
  fileStore: FileStore;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
