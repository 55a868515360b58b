import type { FileSystem } from '@/platform/storageServices';
import { decodeUtf8, encodeUtf8 } from '@/storage/bytes';

// The marker is a file that exists from the first step of "Delete all" until the case data is gone.
// It holds the calendar event ids as JSON, because a resumed deletion may have no database to read.

function getMarkerUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}deletion-pending`;
}

export function isDeletionPending(fileSystem: FileSystem): boolean {
  return fileSystem.exists(getMarkerUri(fileSystem));
}

/** Keeps the marker of an earlier attempt. */
export function createMarker(fileSystem: FileSystem): void {
  if (!isDeletionPending(fileSystem)) fileSystem.openWriter(getMarkerUri(fileSystem)).close();
}

export function deleteMarker(fileSystem: FileSystem): void {
  fileSystem.delete(getMarkerUri(fileSystem));
}

export async function writeMarkerEventIds(
  fileSystem: FileSystem,
  eventIds: string[],
): Promise<void> {
  const writer = fileSystem.openWriter(getMarkerUri(fileSystem));
  try {
    await writer.append(encodeUtf8(JSON.stringify(eventIds)));
  } finally {
    writer.close();
  }
}

/** Rejects unless `writeMarkerEventIds` completed. */
export async function readMarkerEventIds(fileSystem: FileSystem): Promise<string[]> {
  const reader = fileSystem.openReader(getMarkerUri(fileSystem));
  try {
    return JSON.parse(decodeUtf8(await reader.read(0, reader.sizeBytes))) as string[];
  } finally {
    reader.close();
  }
}
