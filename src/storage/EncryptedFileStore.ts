import type { PlatformServices } from '@/platform/PlatformServices';
import type { CipherKey, FileSystem } from '@/platform/storageServices';

import { concatBytes } from './bytes';
import { createFileSource, createIteratorSource, type ReadBytes, writeFile } from './byteStreams';
import type { TaskOptions } from './cancellation';
import { decryptChunks, encryptChunks, UnreadableFileError } from './chunkedEncryption';

export { UnreadableFileError };

const NAME_PATTERN = /^[a-z0-9][\w.-]*$/i;
/** No valid name starts with this prefix. */
const PARTIAL_PREFIX = '_';
/** Deleting is synchronous, and a restore orphans every file of the replaced case. */
const DELETION_BATCH_FILES = 20;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export function getEncryptedDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}evidence/`;
}

/**
 * Stores files under AES-256-GCM. A name is written once, and its file appears whole or not at
 * all. Reading a missing, altered or wrong-key file throws `UnreadableFileError`.
 */
export class EncryptedFileStore {
  private readonly directoryUri: string;
  /** The database may not reference these yet, so `deleteOrphans` keeps them. */
  private readonly writtenNames = new Set<string>();

  constructor(
    private readonly services: Pick<PlatformServices, 'fileSystem' | 'cipher'>,
    private readonly key: CipherKey,
  ) {
    this.directoryUri = getEncryptedDirectory(services.fileSystem);
  }

  exists(name: string): boolean {
    return this.services.fileSystem.exists(this.getUri(name));
  }

  async importFile(name: string, sourceUri: string, options?: TaskOptions): Promise<void> {
    const reader = this.services.fileSystem.openReader(sourceUri);
    try {
      await this.writeStream(name, createFileSource(reader, options));
    } finally {
      reader.close();
    }
  }

  /** Writes the plaintext to `destinationUri`, which is deleted after a failure or cancel. */
  async exportFile(name: string, destinationUri: string, options?: TaskOptions): Promise<void> {
    await writeFile(this.services.fileSystem, destinationUri, this.readChunks(name, options));
  }

  async writeBytes(name: string, bytes: Uint8Array): Promise<void> {
    await this.writeStream(name, createIteratorSource([bytes].values()));
  }

  async readBytes(name: string, options?: TaskOptions): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    for await (const chunk of this.readChunks(name, options)) chunks.push(chunk);
    return concatBytes(chunks);
  }

  async writeStream(name: string, readPlaintext: ReadBytes): Promise<void> {
    const { fileSystem, cipher } = this.services;
    if (this.exists(name)) throw new Error(`name ${name} is already stored`);

    const partialName = PARTIAL_PREFIX + name;
    const partialUri = this.directoryUri + partialName;
    this.writtenNames.add(name).add(partialName);
    fileSystem.createDirectory(this.directoryUri);
    await writeFile(fileSystem, partialUri, encryptChunks(cipher, this.key, name, readPlaintext));
    try {
      fileSystem.rename(partialUri, name);
    } catch (error) {
      fileSystem.delete(partialUri);
      throw error;
    }
  }

  async *readChunks(name: string, options?: TaskOptions): AsyncGenerator<Uint8Array, void> {
    if (!this.exists(name)) throw new UnreadableFileError(`${name} is missing`);

    const reader = this.services.fileSystem.openReader(this.getUri(name));
    try {
      yield* decryptChunks(this.key, name, createFileSource(reader, options));
    } finally {
      reader.close();
    }
  }

  /** Succeeds when the file is missing. */
  delete(name: string): void {
    this.services.fileSystem.delete(this.getUri(name));
  }

  /** Deletes the partial and unreferenced files that an earlier launch left. */
  async deleteOrphans(referencedNames: ReadonlySet<string>): Promise<void> {
    const { fileSystem } = this.services;
    const names = await fileSystem.listEntryNames(this.directoryUri);
    const unreferencedNames = names.filter((name) => !referencedNames.has(name));
    for (const [index, name] of unreferencedNames.entries()) {
      if (this.writtenNames.has(name)) continue;
      fileSystem.delete(this.directoryUri + encodeURIComponent(name));
      if ((index + 1) % DELETION_BATCH_FILES === 0) await yieldToEventLoop();
    }
  }

  private getUri(name: string): string {
    if (!NAME_PATTERN.test(name)) throw new Error(`name must match ${NAME_PATTERN.source}`);
    return this.directoryUri + name;
  }
}
