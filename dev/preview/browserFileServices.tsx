import { ATTACHMENT_MIME_TYPES } from '@consorta/domain/attachmentRules';
import type {
  FilePicker,
  FileServices,
  FileStore,
  PdfViewProps,
  Transfer,
} from '../../src/services/fileTypes';
import { DENIED_PERMISSIONS_STORAGE_KEY } from './storageKeys';

// Cache Storage holds blobs across reloads. Its keys are URLs, here "/<file ID>".
const CACHE_NAME = 'preview_file_cache';
const DURABLE_CACHE_NAME = 'preview_durable_files';

/** By file ID, so that a file keeps its address while the page lives. */
const objectUrls = new Map<string, string>();

async function storeFile(cacheName: string, fileId: string, content: Blob): Promise<void> {
  await (await caches.open(cacheName)).put(`/${fileId}`, new Response(content));
}

async function findContent(fileId: string): Promise<Blob | undefined> {
  return (await caches.match(`/${fileId}`))?.blob();
}

async function readUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readBody({ body, headers }: Response, onProgress: Transfer['onProgress']): Promise<Blob> {
  const totalBytes = Number(headers.get('Content-Length')) || undefined;
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes, totalBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(body?.pipeThrough(byteCounter), { headers }).blob();
}

async function openFileDialog(acceptedTypes: string, maxCount: number) {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = maxCount > 1;
  input.accept = acceptedTypes;
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Array.from(input.files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  }));
}

const filePicker: FilePicker = {
  async pickFiles(source, maxCount) {
    if (localStorage.getItem(DENIED_PERMISSIONS_STORAGE_KEY)?.includes(source)) {
      return 'permissionDenied';
    }
    return openFileDialog(
      source === 'documents' ? ATTACHMENT_MIME_TYPES.join() : 'image/*',
      maxCount,
    );
  },
  recoverPhotos: async () => [],
  pickSpreadsheet: async () => (await openFileDialog('.csv,.tsv,.txt,.xlsx,.xls', 1))[0],
  openSystemSettings: async () => localStorage.removeItem(DENIED_PERMISSIONS_STORAGE_KEY),
};

const fileStore: FileStore = {
  async importFile(sourceUri, { id, mimeType }) {
    await storeFile(CACHE_NAME, id, new Blob([await readUri(sourceUri)], { type: mimeType }));
  },
  async findFileUri({ id }) {
    const content = objectUrls.has(id) ? undefined : await findContent(id);
    if (content) {
      objectUrls.set(id, URL.createObjectURL(content));
    }
    return objectUrls.get(id);
  },
  async createDurableCopy({ id }) {
    const content = await findContent(id);
    if (content) {
      await storeFile(DURABLE_CACHE_NAME, id, content);
    }
  },
  async deleteDurableCopy({ id }) {
    await (await caches.open(DURABLE_CACHE_NAME)).delete(`/${id}`);
  },
  async deleteCachedCopy({ id }) {
    objectUrls.delete(id);
    await (await caches.open(CACHE_NAME)).delete(`/${id}`);
  },
  async clearCache() {
    objectUrls.clear();
    await caches.delete(CACHE_NAME);
  },
  async uploadFile(uri, { url, headers, signal, onProgress }) {
    const content = await readUri(uri);
    // Unlike fetch, XMLHttpRequest reports upload progress.
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.addEventListener('progress', ({ loaded }) => onProgress(loaded));
    signal.addEventListener('abort', () => request.abort());
    await new Promise((resolve) => {
      request.addEventListener('loadend', resolve);
      request.send(content);
    });
    if (request.status === 0) {
      throw new Error(`Upload received no response: url=${url}`);
    }
    return { status: request.status, body: request.responseText };
  },
  async downloadFile({ id }, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (response.ok) {
      await storeFile(CACHE_NAME, id, await readBody(response, onProgress));
    }
    return response.status;
  },
  async shareFile(uri, { fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};

function BrowserPdfView({ uri }: PdfViewProps) {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}

export const browserFileServices: FileServices = { filePicker, fileStore, PdfView: BrowserPdfView };
