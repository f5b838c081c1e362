import { toSafeFileName } from '@consorta/domain/attachmentRules';
import { DOCUMENT_MIME_TYPES, type DocumentFormat } from '@consorta/domain/documentRules';
import type { AxiosRequestConfig } from 'axios';
import type { LocalFile, Transfer } from '../services/fileTypes';
import { getServices } from '../services/registry';
import {
  createRequestConfig,
  type ApiPath,
  type RequestParts,
  type UntypedRequestParts,
} from './apiContract';
import { ApiError } from './apiError';
import { runTransfer } from './fileTransfer';
import { httpClient } from './httpClient';

/** A file that the server makes on request. */
export interface DocumentRequest extends Omit<LocalFile, 'id'> {
  config: AxiosRequestConfig;
}

export interface DownloadedDocument extends LocalFile {
  uri: string;
}

/** The latest download of each document since the app started, by URL. */
const latestFiles = new Map<string, LocalFile>();

export function createDocumentRequest<Path extends ApiPath<'get'>>(
  path: Path,
  parts: RequestParts<'get', Path> & UntypedRequestParts,
  name: string,
  format: DocumentFormat,
): DocumentRequest {
  const mimeType = DOCUMENT_MIME_TYPES[format];
  const config = createRequestConfig('get', path, parts);
  return { config, mimeType, fileName: toSafeFileName(name, mimeType) };
}

export function findLatestFile(fileId: string): LocalFile | undefined {
  return [...latestFiles.values()].find((file) => file.id === fileId);
}

export async function requireDocumentUri(file: LocalFile): Promise<string> {
  const uri = await getServices().fileStore.findFileUri(file);
  if (uri === undefined) {
    const message = 'This document is no longer on your phone. Go back and open it again.';
    throw new ApiError(404, 'LOCAL_FILE_MISSING', message);
  }
  return uri;
}

/** Each download has a new ID, so that no earlier copy can be taken for it. */
async function replaceLatestFile({ config, fileName, mimeType }: DocumentRequest) {
  const { createId, fileStore } = getServices();
  const url = httpClient.getUri(config);
  const previousFile = latestFiles.get(url);
  const file = { id: createId(), fileName, mimeType };
  latestFiles.set(url, file);
  if (previousFile) {
    await fileStore.deleteCachedCopy(previousFile);
  }
  return file;
}

async function throwDownloadError(config: AxiosRequestConfig, status: number): Promise<never> {
  // A native download reports only the status. Repeating a refused request rejects with the
  // server's message, and ends an expired session.
  if (status < 500) {
    await httpClient.request(config);
  }
  throw new ApiError(status, 'DOWNLOAD_FAILED', 'The document could not be made. Try again.');
}

/** Always asks the server, and stores the file in the cache that the session's end clears. */
export async function downloadDocument(
  request: DocumentRequest,
  controller: AbortController,
  onProgress: Transfer['onProgress'],
): Promise<DownloadedDocument> {
  const { fileStore } = getServices();
  const file = await replaceLatestFile(request);
  const startDownload = (transfer: Transfer) =>
    fileStore.downloadFile(file, {
      ...transfer,
      onProgress(receivedBytes, totalBytes) {
        transfer.onProgress(receivedBytes);
        onProgress(receivedBytes, totalBytes);
      },
    });
  try {
    const status = await runTransfer(request.config, startDownload, controller);
    if (status !== 200) {
      await throwDownloadError(request.config, status);
    }
    return { ...file, uri: await requireDocumentUri(file) };
  } catch (error) {
    await fileStore.deleteCachedCopy(file);
    throw error;
  }
}
