import { render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import Pdf from 'react-native-pdf';
import type { AttachedFile } from '../../lib/attachedFile';
import { nativeFilePicker } from './filePicker';
import { nativeFileStore } from './fileStore';
import { NativePdfView } from './NativePdfView';

// jest-expo replaces the native side of expo-file-system with a file system in memory.
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');

const INVOICE: AttachedFile = {
  id: 'file-1',
  fileName: 'invoice.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 5,
};

function createPermission(granted: boolean): ImagePicker.MediaLibraryPermissionResponse {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  return { granted, status: granted ? GRANTED : DENIED, canAskAgain: false, expires: 'never' };
}

function createTransfer() {
  return {
    url: 'https://consorta.example/attachments/file-1',
    headers: { Authorization: 'Bearer token-1' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

function writePickedFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write('12345');
  return file.uri;
}

async function readStoredInvoice(): Promise<string | undefined> {
  const uri = await nativeFileStore.findFileUri(INVOICE);
  return uri && new File(uri).text();
}

afterEach(async () => {
  await nativeFileStore.clearCache();
  await nativeFileStore.deleteDurableCopy(INVOICE);
});

describe('the pickers', () => {
  it('do not open the camera without its permission', async () => {
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValue(createPermission(false));
    expect(await nativeFilePicker.pickFiles('camera', 1)).toBe('permissionDenied');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it("describe a photo by the returned file, not by the library's original", async () => {
    const uri = writePickedFile('converted.jpeg');
    const original = { fileName: 'IMG_1.HEIC', mimeType: 'image/heic', fileSize: 12_000_000 };
    jest
      .mocked(ImagePicker.requestMediaLibraryPermissionsAsync)
      .mockResolvedValue({ ...createPermission(true), accessPrivileges: 'limited' });
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...original, uri, width: 1, height: 1 }] });
    expect(await nativeFilePicker.pickFiles('photoLibrary', 1)).toEqual([
      { uri, fileName: 'IMG_1', mimeType: 'image/jpeg', sizeBytes: 5 },
    ]);
  });

  it('recover the photo that was taken while Android ended the app', async () => {
    const uri = writePickedFile('camera.jpeg');
    jest
      .mocked(ImagePicker.getPendingResultAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri, width: 1, height: 1 }] });
    expect(await nativeFilePicker.recoverPhotos()).toEqual([
      { uri, fileName: 'Photo', mimeType: 'image/jpeg', sizeBytes: 5 },
    ]);
  });

  it('recover nothing after an ordinary start', async () => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(null);
    expect(await nativeFilePicker.recoverPhotos()).toEqual([]);
  });

  it('read the size of a document that the provider reports none for', async () => {
    const asset = { uri: writePickedFile('copy.pdf'), name: 'invoice.pdf', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await nativeFilePicker.pickFiles('documents', 1)).toMatchObject([{ sizeBytes: 5 }]);
  });

  it('return the one spreadsheet that was chosen', async () => {
    const asset = { uri: writePickedFile('copy.csv'), name: 'hours.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await nativeFilePicker.pickSpreadsheet()).toMatchObject({ fileName: 'hours.csv' });
  });

  it('return no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await nativeFilePicker.pickFiles('documents', 1)).toEqual([]);
  });
});

describe('the file store', () => {
  it('keeps a durable copy when the cache is emptied', async () => {
    await nativeFileStore.importFile(writePickedFile('copy.pdf'), INVOICE);
    await nativeFileStore.createDurableCopy(INVOICE);
    await nativeFileStore.clearCache();
    expect(await readStoredInvoice()).toBe('12345');
  });

  it("leaves a picked file alone when it lies outside the app's cache", async () => {
    const original = new File(Paths.document, 'original.pdf');
    original.write('12345');
    await nativeFileStore.importFile(original.uri, INVOICE);
    expect(original.exists).toBe(true);
  });

  it("keeps a file's name inside the file's own directory", async () => {
    const file = { ...INVOICE, fileName: '../../secret' };
    await nativeFileStore.importFile(writePickedFile('copy.pdf'), file);
    expect(await nativeFileStore.findFileUri(file)).toMatch(/\/file-1\/\.\._\.\._secret\.pdf$/);
  });

  it('uploads with PUT, the token, the abort signal and progress', async () => {
    const transfer = createTransfer();
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockImplementation(async (_url, options) => {
        options?.onProgress?.({ bytesSent: 3, totalBytes: 5 });
        return { status: 200, body: '{}', headers: {} };
      });
    await nativeFileStore.uploadFile(writePickedFile('copy.pdf'), transfer);
    const { url, headers, signal } = transfer;
    expect(upload).toHaveBeenCalledWith(
      url,
      expect.objectContaining({ httpMethod: 'PUT', headers, signal }),
    );
    expect(transfer.onProgress).toHaveBeenCalledWith(3);
  });

  it('does not take an interrupted download for the file', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
      new File(destination.uri).write('12');
      throw new Error('The network connection was lost');
    });
    await expect(nativeFileStore.downloadFile(INVOICE, createTransfer())).rejects.toThrow('lost');
    expect(await readStoredInvoice()).toBeUndefined();
  });

  it.each([
    ['iOS', 'Unable to download a file: response has status 403'],
    ['Android', 'Unable to download a file: response has status: 403'],
  ])('reads the status of a refused download from the %s error', async (_platform, message) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));
    expect(await nativeFileStore.downloadFile(INVOICE, createTransfer())).toBe(403);
  });

  it('shares a file with its type', async () => {
    await nativeFileStore.shareFile('file:///invoice.pdf', INVOICE);
    expect(shareAsync).toHaveBeenCalledWith('file:///invoice.pdf', {
      mimeType: 'application/pdf',
      dialogTitle: 'invoice.pdf',
    });
  });
});

it('shows a PDF without trusting all certificates', () => {
  render(<NativePdfView uri="file:///invoice.pdf" onError={jest.fn()} />);
  expect(screen.UNSAFE_getByType(Pdf).props).toMatchObject({ trustAllCerts: false });
});
