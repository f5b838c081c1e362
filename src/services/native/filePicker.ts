import { ATTACHMENT_MIME_TYPES, findMimeTypeOfFileName } from '@consorta/domain/attachmentRules';
import { DOCUMENT_MIME_TYPES } from '@consorta/domain/documentRules';
import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { FilePicker, PickedFile } from '../fileTypes';

const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  // Below 1, photos are encoded again, which brings them well under the size limit.
  quality: 0.7,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

// Android's file providers report a CSV file under any of these types.
const SPREADSHEET_MIME_TYPES = [
  DOCUMENT_MIME_TYPES.xlsx,
  DOCUMENT_MIME_TYPES.csv,
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

// The asset's `mimeType` and `fileSize` can describe the original instead of the returned file.
function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    fileName: fileName?.replace(/\.\w+$/, '') || 'Photo',
    mimeType: findMimeTypeOfFileName(uri),
    sizeBytes: new File(uri).size,
  }));
}

/** Android names a new photo after its temporary file. */
function toCameraPhotos(result: ImagePicker.ImagePickerResult): PickedFile[] {
  return toPickedPhotos(result).map((photo) => ({ ...photo, fileName: 'Photo' }));
}

async function capturePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    return 'permissionDenied';
  }
  return toCameraPhotos(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
}

async function recoverPhotos(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? toCameraPhotos(result) : [];
}

async function pickPhotos(maxCount: number) {
  // Access that is limited to selected photos counts as granted.
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) {
    return 'permissionDenied';
  }
  const selection = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
  return toPickedPhotos(
    await ImagePicker.launchImageLibraryAsync({ ...IMAGE_OPTIONS, ...selection }),
  );
}

async function openDocumentPicker(options: DocumentPickerOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync(options);
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    fileName: name,
    mimeType,
    sizeBytes: new File(uri).size,
  }));
}

function pickDocuments(maxCount: number): Promise<PickedFile[]> {
  return openDocumentPicker({
    type: [...ATTACHMENT_MIME_TYPES, 'image/heif'],
    multiple: maxCount > 1,
  });
}

const PICKERS = { camera: capturePhoto, photoLibrary: pickPhotos, documents: pickDocuments };

export const nativeFilePicker: FilePicker = {
  pickFiles: (source, maxCount) => PICKERS[source](maxCount),
  recoverPhotos,
  pickSpreadsheet: async () => (await openDocumentPicker({ type: SPREADSHEET_MIME_TYPES }))[0],
  openSystemSettings: () => Linking.openSettings(),
};
