import type { FileReader, FileSystem } from '@/platform/storageServices';

import { concatBytes } from './bytes';
import { type TaskOptions, throwIfCancelled } from './cancellation';
import { assertFreeSpace } from './freeSpace';

/** Returns the next `byteCount` bytes of a stream, or fewer at its end. */
export type ReadBytes = (byteCount: number) => Promise<Uint8Array>;

/** Reads a file from its start. Each read checks `signal` and reports progress. */
export function createFileSource(
  reader: FileReader,
  { signal, onProgress }: TaskOptions = {},
): ReadBytes {
  const { sizeBytes } = reader;
  let offset = 0;

  return async (byteCount) => {
    throwIfCancelled(signal);
    const expectedCount = Math.min(byteCount, sizeBytes - offset);
    if (expectedCount === 0) return new Uint8Array();

    const bytes = await reader.read(offset, expectedCount);
    if (bytes.length !== expectedCount) {
      throw new Error(`Read ${bytes.length} of ${expectedCount} bytes at offset ${offset}`);
    }
    offset += bytes.length;
    onProgress?.(offset / sizeBytes);
    return bytes;
  };
}

/** Reads across the boundaries of `parts`. */
export function createIteratorSource(
  parts: AsyncIterator<Uint8Array, void> | Iterator<Uint8Array, void>,
): ReadBytes {
  let unreadBytes: Uint8Array = new Uint8Array();

  return async (byteCount) => {
    const slices: Uint8Array[] = [];
    let missingCount = byteCount;
    while (missingCount > 0) {
      if (unreadBytes.length === 0) {
        const next = await parts.next();
        if (next.done) break;
        unreadBytes = next.value;
      }
      const slice = unreadBytes.subarray(0, missingCount);
      unreadBytes = unreadBytes.subarray(slice.length);
      missingCount -= slice.length;
      slices.push(slice);
    }
    return concatBytes(slices);
  };
}

/** Keeps a rejection from being reported as unhandled before a later `await` throws it. */
export function deferRejection<Result>(promise: Promise<Result>): Promise<Result> {
  void Promise.allSettled([promise]);
  return promise;
}

/** Produces each item while the caller processes the one before, which overlaps cipher and disk. */
async function* prefetchItems<Item>(items: AsyncGenerator<Item, void>): AsyncGenerator<Item, void> {
  try {
    let result = await items.next();
    while (!result.done) {
      const nextResult = deferRejection(items.next());
      yield result.value;
      result = await nextResult;
    }
  } finally {
    // Waits for a pending item, so that the caller can close the source afterwards.
    await items.return();
  }
}

/** Writes `parts` to `uri`, and deletes the file after any failure. */
export async function writeFile(
  fileSystem: FileSystem,
  uri: string,
  parts: AsyncGenerator<Uint8Array, void>,
): Promise<void> {
  try {
    const writer = fileSystem.openWriter(uri);
    try {
      for await (const part of prefetchItems(parts)) {
        await writer.append(part).catch((error: unknown) => {
          // The platforms report a full disk as a generic write error.
          assertFreeSpace(fileSystem, part.length);
          throw error;
        });
      }
    } finally {
      writer.close();
    }
  } catch (error) {
    fileSystem.delete(uri);
    throw error;
  }
}
