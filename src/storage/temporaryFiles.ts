import type { PlatformServices } from '@/platform/PlatformServices';
import type { FileSystem } from '@/platform/storageServices';

import { runCleanup, runCleanups } from './runCleanup';

export const SHARE_GRACE_PERIOD_MS = 5 * 60 * 1000;

/** At four UTF-8 bytes each, the name stays below the 255-byte limit of both platforms. */
const MAX_NAME_CODE_POINTS = 60;
const DEFAULT_BASE_NAME = 'document';
/** A combining mark must follow a letter, which leaves out the variation selector of an emoji. */
const SAFE_WORDS = /(?:\p{L}\p{M}*|[\p{N}.,'()$&_-])+/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

function getTemporaryDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}plaintext/`;
}

/** Returns a name that every common file system accepts. `extension` has no leading dot. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = (title.normalize('NFC').match(SAFE_WORDS) ?? []).join(' ');
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}

/** Returns the URI for a new file, in a directory of its own so that titles cannot collide. */
export function createTemporaryFile(
  { fileSystem, cipher }: Pick<PlatformServices, 'fileSystem' | 'cipher'>,
  title: string,
  extension: string,
): string {
  const directoryUri = `${getTemporaryDirectory(fileSystem)}${cipher.createUuid()}/`;
  fileSystem.createDirectory(directoryUri);
  return directoryUri + encodeURIComponent(createFileName(title, extension));
}

/** Deletes a file from `createTemporaryFile` with its directory, if present. */
export function deleteTemporaryFile(
  { fileSystem }: Pick<PlatformServices, 'fileSystem'>,
  uri: string,
): void {
  if (!uri.startsWith(getTemporaryDirectory(fileSystem))) {
    throw new Error('uri was not returned by createTemporaryFile');
  }
  fileSystem.delete(uri.slice(0, uri.lastIndexOf('/') + 1));
}

/** Deletes each file that `owner` lists, also after a failure. Resolves to false if any is left. */
export async function deleteListedFiles(
  fileSystem: FileSystem,
  owner: { listTemporaryFiles(): string[] },
): Promise<boolean> {
  let uris: string[] = [];
  const isListed = await runCleanup(() => {
    uris = owner.listTemporaryFiles();
  });
  return isListed && runCleanups(uris.map((uri) => () => fileSystem.delete(uri)));
}

/** Shares a file from `createTemporaryFile`, then deletes it, also when sharing fails. */
export async function shareTemporaryFile(
  services: Pick<PlatformServices, 'fileSystem' | 'sharing'>,
  uri: string,
  mimeType: string,
): Promise<void> {
  const { fileSystem, sharing } = services;
  async function deleteSharedCopies() {
    await runCleanup(() => deleteTemporaryFile(services, uri));
    await deleteListedFiles(fileSystem, sharing);
  }

  try {
    await sharing.shareFile(uri, mimeType);
  } catch (error) {
    deleteTemporaryFile(services, uri);
    throw error;
  }
  if (sharing.needsGracePeriod) {
    setTimeout(() => void deleteSharedCopies(), SHARE_GRACE_PERIOD_MS);
  } else {
    await deleteSharedCopies();
  }
}

/** Deletes the plaintext that can be created again. Resolves to false if any is left. */
export async function deleteDerivedFiles(services: PlatformServices): Promise<boolean> {
  const { fileSystem, imageProcessor, sharing } = services;
  const results = [
    await runCleanup(() => fileSystem.delete(getTemporaryDirectory(fileSystem))),
    await deleteListedFiles(fileSystem, imageProcessor),
    await deleteListedFiles(fileSystem, sharing),
  ];
  return results.every(Boolean);
}

/** Also deletes the pickers' files, which may include the only copy of a camera photo. */
export async function deleteAllTemporaryFiles(services: PlatformServices): Promise<boolean> {
  const areDerivedFilesDeleted = await deleteDerivedFiles(services);
  const arePickerFilesDeleted = await deleteListedFiles(services.fileSystem, services.mediaPicker);
  return areDerivedFilesDeleted && arePickerFilesDeleted;
}
