import { type DocumentPickerOptions, getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type { MediaPicker, PickedFile, PickResult } from '../mediaServices';
import { listCacheDirectory, nativeFileSystem } from './nativeFileSystem';

const ANDROID_FILE_PREFIX = 'rn_image_picker_lib_temp_';
/** The picker's own names: a UUID on iOS, and its temporary name for an Android capture. */
const GENERATED_NAME_PATTERN = new RegExp(`^(${ANDROID_FILE_PREFIX})?[0-9a-f-]{36}\\.`, 'i');

function toPickedFile({ uri, fileName, duration }: Asset): PickedFile {
  if (!uri) throw new Error('The image picker returned an asset without a uri');
  return {
    uri,
    name: fileName && !GENERATED_NAME_PATTERN.test(fileName) ? fileName : null,
    // An unknown duration is 0 on Android and may be NaN on iOS.
    durationSec: duration !== undefined && duration > 0 ? duration : null,
  };
}

function toPickResult({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): PickResult {
  if (errorCode === 'permission') return { status: 'permission_denied' };
  if (errorCode === 'camera_unavailable') return { status: 'camera_unavailable' };
  if (errorCode) throw new Error(`The image picker failed: ${errorMessage ?? errorCode}`);
  if (didCancel || !assets?.length) return { status: 'cancelled' };
  return { status: 'picked', files: assets.map(toPickedFile) };
}

async function chooseDocuments(options: DocumentPickerOptions): Promise<PickResult> {
  const { canceled, assets } = await getDocumentAsync(options);
  if (canceled) return { status: 'cancelled' };
  return {
    status: 'picked',
    files: assets.map(({ uri, name }) => ({ uri, name, durationSec: null })),
  };
}

function listFilesRecursively(directoryUri: string): string[] {
  return nativeFileSystem
    .listDirectory(directoryUri)
    .flatMap(({ uri, isDirectory }) => (isDirectory ? listFilesRecursively(uri) : uri));
}

function listImagePickerFiles(): string[] {
  const { cacheDirectory, documentDirectory } = nativeFileSystem;
  if (Platform.OS === 'android') {
    return nativeFileSystem
      .listDirectory(cacheDirectory)
      .filter(({ name }) => name.startsWith(ANDROID_FILE_PREFIX))
      .map(({ uri }) => uri);
  }
  // A subdirectory of tmp/ holds the copy that iOS makes of each picked document.
  const temporaryDirectory = documentDirectory.replace(/Documents\/$/, 'tmp/');
  if (temporaryDirectory === documentDirectory) {
    throw new Error(`documentDirectory ${documentDirectory} does not end with Documents/`);
  }
  return listFilesRecursively(temporaryDirectory);
}

/** No size or quality option is set, because either one re-encodes the original. */
export const nativeMediaPicker: MediaPicker = {
  async takePhoto() {
    return toPickResult(await launchCamera({ mediaType: 'photo', saveToPhotos: false }));
  },

  async choosePhotosOrVideos() {
    const response = await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: 0,
      // Any other mode converts HEIC to JPEG.
      assetRepresentationMode: 'current',
    });
    return toPickResult(response);
  },

  choosePdfs: () => chooseDocuments({ type: 'application/pdf', multiple: true }),

  chooseBackupFile: () => chooseDocuments({ type: '*/*', copyToCacheDirectory: false }),

  listTemporaryFiles: () => [...listImagePickerFiles(), ...listCacheDirectory('DocumentPicker')],
};
