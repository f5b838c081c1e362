import { DOCUMENT_MIME_TYPES } from '@consorta/domain/documentRules';
import { IMPORT_SIZE_MESSAGE, MAX_IMPORT_BYTES } from '@consorta/domain/importRules';
import type { LocalFile } from '../services/fileTypes';
import { getServices } from '../services/registry';
import {
  createRequestConfig,
  type ApiPath,
  type RequestParts,
  type ResponseBody,
  type UntypedRequestParts,
} from './apiContract';
import { ApiError, createApiError } from './apiError';
import { parseJson, runTransfer } from './fileTransfer';
import { sendApiRequest } from './httpClient';

export interface Spreadsheet extends LocalFile {
  sizeBytes: number;
}

/** Copies the file to the cache that the session's end clears. Undefined when the user cancels. */
export async function pickSpreadsheet(): Promise<Spreadsheet | undefined> {
  const { createId, filePicker, fileStore } = getServices();
  const pickedFile = await filePicker.pickSpreadsheet();
  if (!pickedFile) {
    return undefined;
  }
  const { uri, fileName, sizeBytes } = pickedFile;
  // Only a label: the server judges the format by the file's bytes.
  const mimeType = DOCUMENT_MIME_TYPES[/\.xlsx$/i.test(fileName) ? 'xlsx' : 'csv'];
  const file = { id: createId(), fileName, mimeType, sizeBytes };
  await fileStore.importFile(uri, file);
  return file;
}

/** Sends `file` as the body of a request that answers with JSON. */
export async function uploadSpreadsheet<Path extends ApiPath<'put'>>(
  path: Path,
  parts: RequestParts<'put', Path> & UntypedRequestParts,
  file: Spreadsheet,
): Promise<ResponseBody<'put', Path>> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    throw new ApiError(422, 'FILE_TOO_LARGE', IMPORT_SIZE_MESSAGE);
  }
  const { fileStore } = getServices();
  const uri = await fileStore.findFileUri(file);
  if (uri === undefined) {
    throw new ApiError(422, 'LOCAL_FILE_MISSING', 'The file is no longer here. Choose it again.');
  }
  const { status, body } = await runTransfer(createRequestConfig('put', path, parts), (transfer) =>
    fileStore.uploadFile(uri, {
      ...transfer,
      headers: { ...transfer.headers, 'Content-Type': file.mimeType },
    }),
  );
  const responseBody = parseJson(body);
  if (status === 200 && responseBody !== undefined) {
    return responseBody as ResponseBody<'put', Path>;
  }
  if (status === 401) {
    // A native upload bypasses the HTTP client, whose interceptor ends an expired session.
    await sendApiRequest('get', '/me', {});
  }
  throw createApiError(status, responseBody);
}
