import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { nativeFileSystem } from './nativeFileSystem';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: Object.assign(jest.fn(), { pickDirectoryAsync: jest.fn() }),
  FileMode: { ReadOnly: 'r', Truncate: 'wt' },
  Paths: { document: { uri: 'file:///var/Documents/' }, cache: { uri: 'file:///var/Caches/' } },
}));
jest.mock('expo-file-system/legacy', () => ({ readDirectoryAsync: jest.fn() }));

const FILE_URI = 'file:///var/Documents/file';

function mockFile({ exists = true, handle = {} }) {
  const file = {
    exists,
    size: 0,
    create: jest.fn(),
    delete: jest.fn(),
    open: jest.fn(() => handle),
  };
  File.mockReturnValue(file);
  return file;
}

test('lists entries under the URI of their directory, with decoded names', () => {
  const entries = [
    { uri: 'file:///private/var/tmp/a%20b.mov' },
    { uri: 'file:///private/var/tmp/Inbox/' },
  ];
  Directory.mockReturnValue({ exists: true, list: () => entries });

  expect(nativeFileSystem.listDirectory('file:///var/tmp/')).toEqual([
    { uri: 'file:///var/tmp/a%20b.mov', name: 'a b.mov', isDirectory: false },
    { uri: 'file:///var/tmp/Inbox/', name: 'Inbox', isDirectory: true },
  ]);
});

test('lists a missing directory as empty', () => {
  Directory.mockReturnValue({ exists: false });

  expect(nativeFileSystem.listDirectory('file:///var/missing/')).toEqual([]);
});

test.each([
  [true, ['photo']],
  [false, []],
])('lists entry names only when the directory exists (%p)', async (exists, expectedNames) => {
  Directory.mockReturnValue({ exists });
  readDirectoryAsync.mockResolvedValue(['photo']);

  expect(await nativeFileSystem.listEntryNames('file:///var/evidence/')).toEqual(expectedNames);
});

test('deletes a URI with a trailing slash as a directory', () => {
  const directory = { exists: true, delete: jest.fn() };
  Directory.mockReturnValue(directory);

  nativeFileSystem.delete('file:///var/Caches/plaintext/');

  expect(directory.delete).toHaveBeenCalled();
});

test('ignores the deletion of a missing file', () => {
  const file = mockFile({ exists: false });

  nativeFileSystem.delete(FILE_URI);

  expect(file.delete).not.toHaveBeenCalled();
});

test('throws for the size of a missing file', () => {
  mockFile({ exists: false });

  expect(() => nativeFileSystem.getSizeBytes(FILE_URI)).toThrow('missing file');
});

test('reads each of two concurrent requests from its own offset', async () => {
  const handle = {
    size: 10,
    async readBytes() {
      await Promise.resolve();
      return Uint8Array.of(this.offset);
    },
  };
  mockFile({ handle });
  const reader = nativeFileSystem.openReader(FILE_URI);

  const results = await Promise.all([reader.read(2, 1), reader.read(7, 1)]);

  expect(results).toEqual([Uint8Array.of(2), Uint8Array.of(7)]);
});

test('reads again after a failed read', async () => {
  const readBytes = jest
    .fn()
    .mockRejectedValueOnce(new Error('EIO'))
    .mockResolvedValue(Uint8Array.of(1));
  mockFile({ handle: { size: 1, readBytes } });
  const reader = nativeFileSystem.openReader(FILE_URI);
  await expect(reader.read(0, 1)).rejects.toThrow('EIO');

  expect(await reader.read(0, 1)).toEqual(Uint8Array.of(1));
});

test('closes the handle of a file that is not seekable', () => {
  const handle = { size: null, close: jest.fn() };
  mockFile({ handle });

  expect(() => nativeFileSystem.openReader('content://pipe')).toThrow('not seekable');
  expect(handle.close).toHaveBeenCalled();
});

test('creates a missing file before writing it', () => {
  const file = mockFile({ exists: false });

  nativeFileSystem.openWriter(FILE_URI);

  expect(file.create).toHaveBeenCalled();
});

test('truncates an existing content URI without creating it', () => {
  const file = mockFile({ exists: true });

  nativeFileSystem.openWriter('content://documents/backup');

  expect(file.open).toHaveBeenCalledWith('wt');
  expect(file.create).not.toHaveBeenCalled();
});

test('resolves to null when the directory picker is cancelled', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

  expect(await nativeFileSystem.pickDirectory()).toBeNull();
});

test('rejects when the directory picker fails', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

  await expect(nativeFileSystem.pickDirectory()).rejects.toThrow('No activity');
});
