import { gcm } from '@noble/ciphers/aes.js';
import * as fc from 'fast-check';

import {
  createBytes,
  createStorageServices,
  hashBytes,
  interruptEachStep,
} from '../../tests/support/storageServices';
import { CancelledError } from './cancellation';
import { EncryptedFileStore, UnreadableFileError } from './EncryptedFileStore';
import { NotEnoughSpaceError } from './freeSpace';

const KEY_BYTES = createBytes(32, 'key');
const HEADER_BYTES = 21;
const CHUNK_BYTES = 1024 * 1024;
const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + 28;
const THREE_CHUNK_PLAINTEXT = createBytes(2 * CHUNK_BYTES + 1000);

async function createStore() {
  const services = await createStorageServices();
  const { fileSystem, cipher } = services;
  const store = new EncryptedFileStore(services, await cipher.importKey(KEY_BYTES));
  const directoryUri = `${fileSystem.documentDirectory}evidence/`;
  const sourceUri = `${fileSystem.cacheDirectory}source`;
  const outputUri = `${fileSystem.cacheDirectory}output`;
  fileSystem.writeFile(sourceUri, THREE_CHUNK_PLAINTEXT);
  return { services, fileSystem, store, directoryUri, sourceUri, outputUri };
}

function splitFile(bytes) {
  const chunks = [];
  for (let offset = HEADER_BYTES; offset < bytes.length; offset += ENCRYPTED_CHUNK_BYTES) {
    chunks.push(bytes.subarray(offset, offset + ENCRYPTED_CHUNK_BYTES));
  }
  return { header: bytes.subarray(0, HEADER_BYTES), chunks };
}

/** Follows docs/security.md and shares no code with the store. */
function decryptWithNoble(bytes, name) {
  const { header, chunks } = splitFile(bytes);
  const plaintexts = chunks.map((chunk, chunkIndex) => {
    const position = Buffer.alloc(5);
    position.writeUInt32BE(chunkIndex);
    position[4] = chunkIndex === chunks.length - 1 ? 1 : 0;
    const additionalData = new Uint8Array(Buffer.concat([header, position, Buffer.from(name)]));
    return gcm(KEY_BYTES, chunk.subarray(0, 12), additionalData).decrypt(chunk.subarray(12));
  });
  return Buffer.concat(plaintexts);
}

const sizeArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.nat(5000) },
  { weight: 1, arbitrary: fc.integer({ min: CHUNK_BYTES - 2, max: CHUNK_BYTES + 2 }) },
);
const nameArbitrary = fc.stringMatching(/^[a-z0-9][a-z0-9.-]{0,40}$/);
const BOUNDARY_EXAMPLES = [0, CHUNK_BYTES, 2 * CHUNK_BYTES + 1].map((size) => [size, 'photo']);

describe('format', () => {
  test('an independent cipher decrypts any stored file', async () => {
    const { fileSystem, store, directoryUri } = await createStore();
    const property = fc.asyncProperty(sizeArbitrary, nameArbitrary, async (size, name) => {
      const plaintext = createBytes(size, name);
      store.delete(name);
      await store.writeBytes(name, plaintext);

      const decrypted = decryptWithNoble(fileSystem.readFile(directoryUri + name), name);

      expect(hashBytes(decrypted)).toBe(hashBytes(plaintext));
    });
    await fc.assert(property, { seed: 1, numRuns: 20, examples: BOUNDARY_EXAMPLES });
  });

  test('exports any imported file byte for byte', async () => {
    const { fileSystem, store, sourceUri, outputUri } = await createStore();
    const property = fc.asyncProperty(sizeArbitrary, nameArbitrary, async (size, name) => {
      const plaintext = createBytes(size, name);
      fileSystem.writeFile(sourceUri, plaintext);
      store.delete(name);

      await store.importFile(name, sourceUri);
      await store.exportFile(name, outputUri);

      expect(hashBytes(fileSystem.readFile(outputUri))).toBe(hashBytes(plaintext));
    });
    await fc.assert(property, { seed: 2, numRuns: 40, examples: BOUNDARY_EXAMPLES });
  });

  test('uses a different nonce for each chunk', async () => {
    const { fileSystem, store, directoryUri } = await createStore();

    await store.writeBytes('video', new Uint8Array(2 * CHUNK_BYTES));

    const { chunks } = splitFile(fileSystem.readFile(`${directoryUri}video`));
    expect(new Set(chunks.map((chunk) => hashBytes(chunk.subarray(0, 12)))).size).toBe(3);
  });
});

describe('altered files', () => {
  test('rejects a file with any one byte flipped', async () => {
    const { fileSystem, store, directoryUri } = await createStore();
    await store.writeBytes('photo', createBytes(40));
    const storedBytes = fileSystem.readFile(`${directoryUri}photo`);

    for (let index = 0; index < storedBytes.length; index++) {
      storedBytes[index] ^= 1;
      await expect(store.readBytes('photo')).rejects.toThrow(UnreadableFileError);
      storedBytes[index] ^= 1;
    }
  });

  test('rejects a file truncated to any length', async () => {
    const { fileSystem, store, directoryUri } = await createStore();
    await store.writeBytes('photo', createBytes(40));
    const storedBytes = fileSystem.readFile(`${directoryUri}photo`);

    for (let length = 0; length < storedBytes.length; length++) {
      fileSystem.writeFile(`${directoryUri}photo`, storedBytes.subarray(0, length));
      await expect(store.readBytes('photo')).rejects.toThrow(UnreadableFileError);
    }
  });

  test.each([
    ['without its final chunk', ([first, second]) => [first, second]],
    ['without a middle chunk', ([first, , last]) => [first, last]],
    ['with reordered chunks', ([first, second, last]) => [second, first, last]],
    ['with a repeated chunk', ([first, , last]) => [first, first, last]],
    ['with appended bytes', (chunks) => [...chunks, Uint8Array.of(0)]],
    [
      'with a chunk of an earlier file of that name',
      ([first, , last], [, other]) => [first, other, last],
    ],
  ])('exports nothing from a file %s', async (_description, alterChunks) => {
    const { fileSystem, store, directoryUri, sourceUri, outputUri } = await createStore();
    const uri = `${directoryUri}video`;
    await store.importFile('video', sourceUri);
    const earlierChunks = splitFile(fileSystem.readFile(uri)).chunks;
    store.delete('video');
    await store.importFile('video', sourceUri);
    const { header, chunks } = splitFile(fileSystem.readFile(uri));
    fileSystem.writeFile(uri, Buffer.concat([header, ...alterChunks(chunks, earlierChunks)]));

    await expect(store.exportFile('video', outputUri)).rejects.toThrow(UnreadableFileError);

    expect(fileSystem.exists(outputUri)).toBe(false);
    expect(fileSystem.openHandleCount).toBe(0);
  });

  test('rejects a file that was moved to another name', async () => {
    const { fileSystem, store, directoryUri } = await createStore();
    await store.writeBytes('receipt', createBytes(40));

    fileSystem.rename(`${directoryUri}receipt`, 'notice');

    await expect(store.readBytes('notice')).rejects.toThrow(UnreadableFileError);
  });

  test('rejects a file that another key encrypted', async () => {
    const { services, store } = await createStore();
    await store.writeBytes('photo', createBytes(40));

    const otherKey = await services.cipher.importKey(createBytes(32, 'other'));

    await expect(new EncryptedFileStore(services, otherKey).readBytes('photo')).rejects.toThrow(
      UnreadableFileError,
    );
  });

  test('rejects a missing file', async () => {
    const { store } = await createStore();

    await expect(store.readBytes('photo')).rejects.toThrow(UnreadableFileError);
  });
});

describe('interruptions', () => {
  const importVideo = ({ store, sourceUri }) => store.importFile('video', sourceUri);

  test('an import that fails at any step leaves no file', () =>
    interruptEachStep({
      mode: 'fail',
      arrange: createStore,
      act: importVideo,
      assert: ({ fileSystem, directoryUri }) => {
        expect(fileSystem.listDirectory(directoryUri)).toEqual([]);
        expect(fileSystem.openHandleCount).toBe(0);
      },
    }));

  test('an import killed at any step stores no name', () =>
    interruptEachStep({
      mode: 'kill',
      arrange: createStore,
      act: importVideo,
      assert: ({ store }) => expect(store.exists('video')).toBe(false),
    }));

  test('reports a disk that fills during an import', async () => {
    const { fileSystem, store, sourceUri } = await createStore();
    fileSystem.availableBytes = CHUNK_BYTES;

    await expect(store.importFile('video', sourceUri)).rejects.toThrow(NotEnoughSpaceError);

    expect(fileSystem.availableBytes).toBe(CHUNK_BYTES);
  });

  test('rejects a source that returns fewer bytes than its size', async () => {
    const { fileSystem, store, sourceUri } = await createStore();
    const reader = { ...fileSystem.openReader(sourceUri), sizeBytes: 3 * CHUNK_BYTES };
    jest.spyOn(fileSystem, 'openReader').mockReturnValueOnce(reader);

    await expect(store.importFile('video', sourceUri)).rejects.toThrow(/^Read 1000 of/);
  });

  test('a cancelled import leaves no file', async () => {
    const { fileSystem, store, directoryUri, sourceUri } = await createStore();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(store.importFile('video', sourceUri, options)).rejects.toThrow(CancelledError);

    expect(fileSystem.listDirectory(directoryUri)).toEqual([]);
  });

  test('a cancelled export leaves no plaintext', async () => {
    const { fileSystem, store, sourceUri, outputUri } = await createStore();
    await store.importFile('video', sourceUri);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.1 && controller.abort();

    await expect(
      store.exportFile('video', outputUri, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(CancelledError);

    expect(fileSystem.exists(outputUri)).toBe(false);
  });
});

describe('names', () => {
  test.each(['../case.db', 'a/b', '', '.hidden', '%2e%2e'])(
    'refuses the name "%s"',
    async (name) => {
      const { store } = await createStore();

      await expect(store.writeBytes(name, createBytes(1))).rejects.toThrow(/^name must match/);
    },
  );

  test('never replaces a stored file', async () => {
    const { store } = await createStore();
    await store.writeBytes('photo', Uint8Array.of(1));

    await expect(store.writeBytes('photo', Uint8Array.of(2))).rejects.toThrow(/already stored/);

    expect([...(await store.readBytes('photo'))]).toEqual([1]);
  });

  test('deleteOrphans lets timers run while it deletes many files', async () => {
    const { fileSystem, store, directoryUri } = await createStore();
    for (let index = 0; index < 100; index++) {
      fileSystem.writeFile(`${directoryUri}orphan-${index}`, Uint8Array.of(1));
    }
    const fileCountAtTimer = new Promise((resolve) => {
      setTimeout(() => resolve(fileSystem.listFiles(directoryUri).length));
    });

    await store.deleteOrphans(new Set());

    expect(await fileCountAtTimer).toBeGreaterThan(0);
    expect(fileSystem.listFiles(directoryUri)).toEqual([]);
  });

  test('deleteOrphans keeps an import that is in progress', async () => {
    const { store, sourceUri } = await createStore();

    await store.importFile('video', sourceUri, {
      onProgress: () => void store.deleteOrphans(new Set()),
    });
    await store.deleteOrphans(new Set());

    expect(hashBytes(await store.readBytes('video'))).toBe(hashBytes(THREE_CHUNK_PLAINTEXT));
  });
});
