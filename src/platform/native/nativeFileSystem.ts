import { Directory, File, FileMode, Paths } from 'expo-file-system';
// The current API lists only synchronously, and creates a native object for each entry.
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileSystem } from '../storageServices';
import { hasErrorCode } from './hasErrorCode';

const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function getEntry(uri: string): Directory | File {
  return uri.endsWith('/') ? new Directory(uri) : new File(uri);
}

/** A handle has one offset and works on background threads, so its operations must not overlap. */
function createSerialQueue() {
  let previousOperation: Promise<unknown> = Promise.resolve();
  return function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(operation);
    previousOperation = Promise.allSettled([result]);
    return result;
  };
}

export const nativeFileSystem: FileSystem = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,

  exists: (uri) => getEntry(uri).exists,

  getSizeBytes(uri) {
    const file = new File(uri);
    // iOS reports a missing file as empty.
    if (!file.exists) throw new Error('getSizeBytes was called with the uri of a missing file');
    return file.size;
  },

  getSha256: async (uri) => new File(uri).digest('SHA-256'),

  getAvailableBytes: () => Paths.availableDiskSpace,

  listDirectory(uri) {
    const directory = new Directory(uri);
    if (!directory.exists) return [];
    return directory.list().map(({ uri: entryUri }) => {
      // iOS lists /var as /private/var. Keeping the caller's prefix keeps URIs comparable.
      const lastSegment = entryUri.slice(entryUri.lastIndexOf('/', entryUri.length - 2) + 1);
      return {
        uri: uri + lastSegment,
        name: decodeURIComponent(lastSegment.replace('/', '')),
        isDirectory: lastSegment.endsWith('/'),
      };
    });
  },

  listEntryNames: async (uri) => (new Directory(uri).exists ? readDirectoryAsync(uri) : []),

  createDirectory: (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),

  delete(uri) {
    const entry = getEntry(uri);
    if (entry.exists) entry.delete();
  },

  rename: (uri, newName) => new File(uri).rename(newName),

  openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    const sizeBytes = handle.size;
    if (sizeBytes === null) {
      handle.close();
      throw new Error('openReader was called with the uri of a file that is not seekable');
    }
    const enqueue = createSerialQueue();
    return {
      sizeBytes,
      read: (offset, byteCount) =>
        enqueue(() => {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        }),
      close: () => handle.close(),
    };
  },

  openWriter(uri) {
    const file = new File(uri);
    // iOS opens only an existing file, and Android cannot call `create` on a content URI.
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Truncate);
    const enqueue = createSerialQueue();
    return {
      append: (bytes) => enqueue(() => handle.writeBytes(bytes)),
      close: () => handle.close(),
    };
  },

  async pickDirectory() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (hasErrorCode(error, ...PICKER_CANCELLED_CODES)) return null;
      throw error;
    }
  },

  createPickedDirectoryFile: (directoryUri, name, mimeType) =>
    new Directory(directoryUri).createFile(name, mimeType).uri,
};

/** Lists the URIs in a directory that a device module keeps under the cache directory. */
export function listCacheDirectory(name: string): string[] {
  const directoryUri = `${nativeFileSystem.cacheDirectory}${name}/`;
  return nativeFileSystem.listDirectory(directoryUri).map(({ uri }) => uri);
}
