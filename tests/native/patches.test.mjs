import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { REPOSITORY_ROOT } from './support.mjs';

function readPackageFile(path) {
  return readFileSync(join(REPOSITORY_ROOT, 'node_modules', path), 'utf8');
}

test('the Android PDF renderer catches the exception of a password-protected file', () => {
  const source = readPackageFile(
    'react-native-pdf-renderer/android/src/main/java/com/github/douglasjunior/reactNativePdfRenderer/PdfRendererViewManagerImpl.java',
  );

  assert.match(source, /catch \(IOException \| SecurityException e\)/);
});

test('the iOS PDF renderer reports a locked document as an error', () => {
  const source = readPackageFile(
    'react-native-pdf-renderer/ios/ReactNativePdfRendererLibrary/RNPDFView.mm',
  );

  assert.match(source, /pdfDocument\.isLocked/);
});

test('the iOS image picker checks the camera permission before it opens the camera', () => {
  const source = readPackageFile('react-native-image-picker/ios/ImagePickerManager.mm');

  assert.match(source, /else if \(target == camera\) \{\s+\/\/.*\s+\[self checkCameraPermissions:/);
});

test('the iOS image picker reports a video that did not load as an error', () => {
  const source = readPackageFile('react-native-image-picker/ios/ImagePickerManager.mm');

  assert.match(source, /mappedAsset = url \? \[self mapVideoToAsset:url/);
});
