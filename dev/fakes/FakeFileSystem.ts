import type {
  DirectoryEntry,
  FileReader,
  FileSystem,
  FileWriter,
} from '@/platform/storageServices';

import type { FakePlatform } from './FakePlatform';

const DIRECTORIES = {
  ios: {
    document: 'file:///app/Documents/',
    cache: 'file:///app/Library/Caches/',
    picker: 'file:///app/tmp/',
    picked: 'file:///shared/Backups/',
  },
  android: {
    document: 'file:///app/files/',
    cache: 'file:///app/cache/',
    picker: 'file:///app/cache/',
    picked: 'content://documents/tree/Backups/',
  },
};

export interface FakeFile {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(getParentUri(uri).length).replace(/\/$/, ''));
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/', uri.length - 2) + 1);
}

function sumLengths(chunks: Uint8Array[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

export class FakeFileSystem implements FileSystem {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  /** Where the image picker writes. On iOS it lies outside `cacheDirectory`. */
  readonly pickerDirectory: string;
  /** The result of `pickDirectory`. Null is a cancelled picker. */
  pickedDirectory: string | null;
  /** Decreases with each write and increases with each deletion. Null means unreported. */
  availableBytes: number | null = 64 * 1024 ** 3;
  /** The readers and writers that have not been closed. */
  openHandleCount = 0;

  private readonly chunksByUri = new Map<string, Uint8Array<ArrayBuffer>[]>();
  private readonly directoryUris = new Set<string>();

  constructor(
    platform: FakePlatform,
    private readonly crypto: Crypto,
  ) {
    const directories = DIRECTORIES[platform];
    this.documentDirectory = directories.document;
    this.cacheDirectory = directories.cache;
    this.pickerDirectory = directories.picker;
    this.pickedDirectory = directories.picked;
    for (const uri of Object.values(directories)) this.directoryUris.add(uri);
  }

  exists(uri: string): boolean {
    return this.chunksByUri.has(uri) || this.directoryUris.has(uri);
  }

  getSizeBytes(uri: string): number {
    return sumLengths(this.getChunks(uri));
  }

  async getSha256(uri: string): Promise<string> {
    const digest = await this.crypto.subtle.digest('SHA-256', this.readFile(uri));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  }

  getAvailableBytes(): number | null {
    return this.availableBytes;
  }

  listDirectory(uri: string): DirectoryEntry[] {
    return [...this.directoryUris, ...this.chunksByUri.keys()]
      .filter((entryUri) => getParentUri(entryUri) === uri)
      .map((entryUri) => ({
        uri: entryUri,
        name: getFileName(entryUri),
        isDirectory: this.directoryUris.has(entryUri),
      }));
  }

  listEntryNames(uri: string): Promise<string[]> {
    return Promise.resolve(this.listDirectory(uri).map(({ name }) => name));
  }

  createDirectory(uri: string): void {
    if (this.directoryUris.has(uri)) return;
    if (!uri.endsWith('/')) throw new Error(`Directory URI ${uri} does not end with a slash`);
    if (uri.endsWith('//')) throw new Error('The directory URI lies outside the app sandbox');
    this.createDirectory(getParentUri(uri));
    this.directoryUris.add(uri);
  }

  delete(uri: string): void {
    if (this.directoryUris.has(uri)) {
      for (const entry of this.listDirectory(uri)) this.delete(entry.uri);
      this.directoryUris.delete(uri);
    } else if (this.chunksByUri.has(uri)) {
      if (this.availableBytes !== null) this.availableBytes += this.getSizeBytes(uri);
      this.chunksByUri.delete(uri);
    }
  }

  rename(uri: string, newName: string): void {
    const newUri = getParentUri(uri) + encodeURIComponent(newName);
    if (this.exists(newUri)) throw new Error(`Destination ${newUri} already exists`);
    this.chunksByUri.set(newUri, this.getChunks(uri));
    this.chunksByUri.delete(uri);
  }

  openReader(uri: string): FileReader {
    const bytes = this.readFile(uri);
    const { run, close } = this.openHandle(uri);
    return {
      sizeBytes: bytes.length,
      read: (offset, byteCount) => run(() => bytes.slice(offset, offset + byteCount)),
      close,
    };
  }

  openWriter(uri: string): FileWriter {
    const chunks = this.createFile(uri);
    const { run, close } = this.openHandle(uri);
    return { append: (bytes) => run(() => this.appendChunk(chunks, bytes)), close };
  }

  pickDirectory(): Promise<string | null> {
    return Promise.resolve(this.pickedDirectory);
  }

  createPickedDirectoryFile(directoryUri: string, name: string): string {
    const uri = directoryUri + encodeURIComponent(name);
    if (this.exists(uri)) throw new Error(`File ${uri} already exists`);
    this.createFile(uri);
    return uri;
  }

  /** Returns the stored bytes, not a copy, so a test can corrupt them. */
  readFile(uri: string): Uint8Array<ArrayBuffer> {
    const chunks = this.getChunks(uri);
    if (chunks.length === 1 && chunks[0]) return chunks[0];
    const bytes = new Uint8Array(sumLengths(chunks));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    chunks.splice(0, chunks.length, bytes);
    return bytes;
  }

  /** Creates or replaces a file, with its parent directories. */
  writeFile(uri: string, bytes: Uint8Array): void {
    this.createDirectory(getParentUri(uri));
    this.appendChunk(this.createFile(uri), bytes);
  }

  /** Lists every file whose URI starts with `uriPrefix`. The default is the whole device. */
  listFiles(uriPrefix = ''): FakeFile[] {
    return [...this.chunksByUri.keys()]
      .filter((uri) => uri.startsWith(uriPrefix))
      .map((uri) => ({ uri, bytes: this.readFile(uri) }));
  }

  private getChunks(uri: string): Uint8Array<ArrayBuffer>[] {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) throw new Error(`File ${uri} does not exist`);
    return chunks;
  }

  private createFile(uri: string): Uint8Array<ArrayBuffer>[] {
    if (/[\s"#?]/.test(uri)) throw new Error(`URI ${uri} is not percent-encoded`);
    if (!this.directoryUris.has(getParentUri(uri))) {
      throw new Error(`The parent directory of ${uri} does not exist`);
    }
    this.delete(uri);
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    this.chunksByUri.set(uri, chunks);
    return chunks;
  }

  /** On a full disk, writes the bytes that fit and then throws, as a device does. */
  private appendChunk(chunks: Uint8Array[], bytes: Uint8Array): void {
    const chunk = new Uint8Array(bytes.subarray(0, this.availableBytes ?? bytes.length));
    chunks.push(chunk);
    if (this.availableBytes !== null) this.availableBytes -= chunk.length;
    if (chunk.length < bytes.length) throw new Error('ENOSPC (No space left on device)');
  }

  private openHandle(uri: string) {
    let isOpen = true;
    this.openHandleCount += 1;
    return {
      run: <Result>(operation: () => Result): Promise<Result> =>
        Promise.resolve().then(() => {
          if (!isOpen) throw new Error(`The handle of ${uri} is closed`);
          return operation();
        }),
      close: () => {
        if (isOpen) this.openHandleCount -= 1;
        isOpen = false;
      },
    };
  }
}
