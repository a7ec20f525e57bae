import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PickedFile } from '@/lib/picked-file';

export type PhotoSource = 'camera' | 'library';

/** Each picker resolves to null when the user cancels it. */
export interface FilePickers {
  pickPhoto: (source: PhotoSource) => Promise<PickedFile | null>;
  pickSpreadsheet: () => Promise<PickedFile | null>;
}

export class CameraPermissionError extends Error {}

// The server refuses HEIC. iOS converts it to JPEG in Compatible mode, and Android at any quality below 1.
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.7,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const BINARY_MIME_TYPE = 'application/octet-stream';

// Android's document providers report a CSV file under any of the types after the first.
const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  BINARY_MIME_TYPE,
];

function createPickedFile(uri: string, originalName?: string): PickedFile {
  const file = new File(uri);
  // React Native streams a {uri, name, type} object from disk, and Android rejects one without a type.
  const formValue = { uri, name: originalName ?? file.name, type: file.type || BINARY_MIME_TYPE };
  return { uri, byteCount: file.size, formValue: formValue as unknown as Blob };
}

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError(`The camera permission has status=${status}`);
  return ImagePicker.launchCameraAsync(PHOTO_OPTIONS);
}

export const deviceFilePickers: FilePickers = {
  async pickPhoto(source) {
    // The system's photo picker needs no permission.
    const { assets } = await (source === 'camera'
      ? launchCamera()
      : ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS));
    return assets?.[0] ? createPickedFile(assets[0].uri) : null;
  },

  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
    return assets?.[0] ? createPickedFile(assets[0].uri, assets[0].name) : null;
  },
};
