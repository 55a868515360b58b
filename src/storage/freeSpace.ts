import type { FileSystem } from '@/platform/storageServices';

/** Left free, so that the database can still save a date after a large file was written. */
export const RESERVED_BYTES = 20 * 1024 * 1024;

export class NotEnoughSpaceError extends Error {
  override readonly name = 'NotEnoughSpaceError';

  /** `missingBytes` is the amount to free before the same request succeeds. */
  constructor(readonly missingBytes: number) {
    super(`The device needs ${missingBytes} more free bytes`);
  }
}

/** Passes when the device does not report its free space. */
export function assertFreeSpace(fileSystem: FileSystem, requiredBytes: number): void {
  const availableBytes = fileSystem.getAvailableBytes();
  if (availableBytes === null) return;
  const missingBytes = requiredBytes + RESERVED_BYTES - availableBytes;
  if (missingBytes > 0) throw new NotEnoughSpaceError(missingBytes);
}
