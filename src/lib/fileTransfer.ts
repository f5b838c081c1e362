import type { AxiosRequestConfig } from 'axios';
import type { Transfer } from '../services/fileTypes';
import { getServices } from '../services/registry';
import { useSessionStore } from '../store/sessionStore';
import { setUploadState } from '../store/uploadStore';
import { ApiError, createApiError } from './apiError';
import type { AttachedFile } from './attachedFile';
import { httpClient, sendApiRequest } from './httpClient';

/** A transfer may take any time as long as bytes keep moving. */
const STALL_TIMEOUT_MS = 60_000;

function createUnreachableError(): ApiError {
  return createApiError(undefined, undefined);
}

/** Adds the server's address, the token and the stall timeout. No answer is a transient error. */
export async function runTransfer<Result>(
  request: AxiosRequestConfig,
  start: (transfer: Transfer) => Promise<Result>,
  controller = new AbortController(),
): Promise<Result> {
  const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  const accessToken = useSessionStore.getState().session?.accessToken;
  // A download that outlived its session would write into the next account's cache.
  const unsubscribe = useSessionStore.subscribe(({ session }) => {
    if (session?.accessToken !== accessToken) {
      controller.abort();
    }
  });
  try {
    return await start({
      url: httpClient.getUri(request),
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: controller.signal,
      onProgress() {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
      },
    });
  } catch {
    throw createUnreachableError();
  } finally {
    clearTimeout(stallTimer);
    unsubscribe();
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function sendContent(file: AttachedFile, uploadUrl: string): Promise<void> {
  const { fileStore } = getServices();
  const uri = await fileStore.findFileUri(file);
  if (uri === undefined) {
    const message = `${file.fileName} is no longer on this phone. Attach it again.`;
    throw new ApiError(422, 'LOCAL_FILE_MISSING', message);
  }
  const { status, body } = await runTransfer({ url: uploadUrl }, (transfer) =>
    fileStore.uploadFile(uri, {
      ...transfer,
      headers: { ...transfer.headers, 'Content-Type': file.mimeType },
      onProgress(sentBytes) {
        transfer.onProgress(sentBytes);
        setUploadState(file.id, { status: 'uploading', progress: sentBytes / file.sizeBytes });
      },
    }),
  );
  if (status === 200) {
    return;
  }
  const error = createApiError(status, parseJson(body));
  // An earlier attempt can finish in the background while this one starts.
  if (error.code !== 'ATTACHMENT_UPLOADED') {
    // After a 401, the next attempt's first request ends the session and the queue keeps the file.
    throw status === 401 ? createUnreachableError() : error;
  }
}

/** Safe to repeat: it sends the content only when the server does not have it. */
export async function uploadAttachment(file: AttachedFile): Promise<void> {
  setUploadState(file.id, { status: 'uploading', progress: 0 });
  try {
    // No idempotency key: a replayed answer would hide the current upload state.
    const { uploadState, uploadUrl } = await sendApiRequest('post', '/attachments', { body: file });
    if (uploadState !== 'uploaded') {
      await sendContent(file, uploadUrl);
    }
    setUploadState(file.id, undefined);
  } catch (error) {
    setUploadState(file.id, { status: 'failed' });
    throw error;
  }
}

/** Resolves to the address of the file on the phone, after downloading it if necessary. */
export async function loadAttachment(file: AttachedFile): Promise<string> {
  const { fileStore } = getServices();
  const localUri = await fileStore.findFileUri(file);
  if (localUri !== undefined) {
    return localUri;
  }
  const status = await runTransfer({ url: `/attachments/${file.id}` }, (transfer) =>
    fileStore.downloadFile(file, transfer),
  );
  if (status === 403 || status === 404) {
    const message = 'This file was deleted, or you do not have access to it.';
    throw new ApiError(status, 'FILE_UNAVAILABLE', message);
  }
  const downloadedUri = await fileStore.findFileUri(file);
  if (downloadedUri === undefined) {
    throw createUnreachableError();
  }
  return downloadedUri;
}
