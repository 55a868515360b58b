import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { nativeMediaPicker } from './nativeMediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  Paths: { document: { uri: 'file:///app/Documents/' }, cache: { uri: 'file:///app/cache/' } },
}));

const UUID = '3f2b8c1e-7a4d-4e0b-9c55-0a1b2c3d4e5f';

async function pickAsset(asset) {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///copy', ...asset }] });
  const { files } = await nativeMediaPicker.choosePhotosOrVideos();
  return files[0];
}

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
])('maps the response %p to %p', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await nativeMediaPicker.takePhoto()).toEqual({ status });
});

test('rejects on any other picker error', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(nativeMediaPicker.takePhoto()).rejects.toThrow('Activity error');
});

test('asks the library for any number of unconverted originals', async () => {
  await pickAsset({});

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'mixed',
    selectionLimit: 0,
    assetRepresentationMode: 'current',
  });
});

test.each([
  [12.5, 12.5],
  [0, null],
  [NaN, null],
  [undefined, null],
])('maps the duration %p to %p', async (duration, expectedDurationSec) => {
  expect((await pickAsset({ duration })).durationSec).toBe(expectedDurationSec);
});

test.each([
  ['leak.jpg', 'leak.jpg'],
  [`${UUID.toUpperCase()}.jpg`, null],
  [`rn_image_picker_lib_temp_${UUID}.jpg`, null],
])('maps the file name %p to %p', async (fileName, expectedName) => {
  expect((await pickAsset({ fileName })).name).toBe(expectedName);
});

test('returns each chosen PDF', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///1', name: 'a.pdf' }],
  });

  expect(await nativeMediaPicker.choosePdfs()).toEqual({
    status: 'picked',
    files: [{ uri: 'file:///1', name: 'a.pdf', durationSec: null }],
  });
});

test('does not copy a backup into the cache', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await nativeMediaPicker.chooseBackupFile();

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
});

test('lists the copies of both pickers and no other file', () => {
  const namesByDirectory = {
    'file:///app/tmp/': ['photo.jpg', 'Inbox/'],
    'file:///app/tmp/Inbox/': ['lease.pdf'],
    'file:///app/cache/': ['rn_image_picker_lib_temp_1.jpg', 'plaintext/'],
    'file:///app/cache/DocumentPicker/': ['1.pdf'],
  };
  Directory.mockImplementation((uri) => ({
    exists: true,
    list: () => namesByDirectory[uri].map((name) => ({ uri: uri + name })),
  }));

  expect(nativeMediaPicker.listTemporaryFiles()).toEqual([
    ...Platform.select({
      ios: ['file:///app/tmp/photo.jpg', 'file:///app/tmp/Inbox/lease.pdf'],
      android: ['file:///app/cache/rn_image_picker_lib_temp_1.jpg'],
    }),
    'file:///app/cache/DocumentPicker/1.pdf',
  ]);
});
