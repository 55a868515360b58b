import { readFileWith } from '@/data/evidence/inspectFile';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { FileReader } from '@/platform/storageServices';
import { writeFile } from '@/storage/byteStreams';
import { createTemporaryFile, shareTemporaryFile } from '@/storage/temporaryFiles';

const COPY_BYTES = 1024 * 1024;

async function* readChunks(reader: FileReader): AsyncGenerator<Uint8Array, void> {
  for (let offset = 0; offset < reader.sizeBytes; offset += COPY_BYTES) {
    yield await reader.read(offset, COPY_BYTES);
  }
}

/** Shares a copy, because the preview and the recipient need the file for different periods. */
export async function shareVolume(
  services: PlatformServices,
  uri: string,
  title: string,
): Promise<void> {
  const { fileSystem } = services;
  const copyUri = createTemporaryFile(services, title, 'pdf');
  await readFileWith(fileSystem, uri, (reader) =>
    writeFile(fileSystem, copyUri, readChunks(reader)),
  );
  await shareTemporaryFile(services, copyUri, 'application/pdf');
}
