import { Text } from 'react-native';
import { fakeServer } from '../dev/fakeServer/fakeServer';
import type { FileServices, PickedFile, Transfer } from '../src/services/fileTypes';

/** The IDs of the files on the phone. */
export const cachedFileIds = new Set<string>();
export const durableFileIds = new Set<string>();

export const PICKED_PHOTO: PickedFile = {
  uri: 'file:///picked',
  fileName: 'receipt.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 245_760,
};

/** The photos that the picker returned while the app was not running. */
export const pendingPhotos: PickedFile[] = [];

let nextPick: PickedFile[] | 'permissionDenied' = [];

/** Sets what the pickers return from now on. Each file is by default a small JPEG. */
export function setPickerResult(result: Partial<PickedFile>[] | 'permissionDenied'): void {
  nextPick =
    result === 'permissionDenied' ? result : result.map((file) => ({ ...PICKED_PHOTO, ...file }));
}

async function sendTransfer(method: string, { url, headers, signal }: Transfer, body?: string) {
  const { pathname, searchParams } = new URL(url);
  const request = {
    method,
    url: pathname,
    query: Object.fromEntries(searchParams),
    body,
    authorization: headers.Authorization,
  };
  const response = await Promise.race([
    fakeServer.handleRequest(request),
    new Promise<undefined>((resolve) => signal.addEventListener('abort', () => resolve(undefined))),
  ]);
  if (!response) {
    throw new Error(`Transfer received no response: url=${url}`);
  }
  return response;
}

export const fakeFileServices: FileServices = {
  filePicker: {
    pickFiles: async () => nextPick,
    recoverPhotos: async () => pendingPhotos.splice(0),
    pickSpreadsheet: async () => (nextPick === 'permissionDenied' ? undefined : nextPick[0]),
    openSystemSettings: jest.fn(async () => {}),
  },
  fileStore: {
    async importFile(_sourceUri, { id }) {
      cachedFileIds.add(id);
    },
    async findFileUri({ id }) {
      return cachedFileIds.has(id) || durableFileIds.has(id) ? `file:///${id}` : undefined;
    },
    async createDurableCopy({ id }) {
      if (cachedFileIds.has(id)) {
        durableFileIds.add(id);
      }
    },
    async deleteDurableCopy({ id }) {
      durableFileIds.delete(id);
    },
    async deleteCachedCopy({ id }) {
      cachedFileIds.delete(id);
    },
    clearCache: async () => cachedFileIds.clear(),
    async uploadFile(uri, transfer) {
      const { status, body } = await sendTransfer('put', transfer, `Content of ${uri}`);
      return { status, body: JSON.stringify(body) };
    },
    async downloadFile({ id }, transfer) {
      const { status } = await sendTransfer('get', transfer);
      if (status === 200) {
        cachedFileIds.add(id);
      }
      return status;
    },
    shareFile: jest.fn(async () => {}),
  },
  PdfView: ({ uri }) => <Text>PDF at {uri}</Text>,
};

export function resetFakeFileServices(): void {
  cachedFileIds.clear();
  durableFileIds.clear();
  nextPick = [];
  pendingPhotos.length = 0;
}
