import { PDFContext, type PDFObject, type PDFRef, PDFStream } from '@cantoo/pdf-lib';

import type { FileSystem, FileWriter } from '@/platform/storageServices';
import { concatBytes, encodeUtf8 } from '@/storage/bytes';
import { assertFreeSpace } from '@/storage/freeSpace';

import type { Checkpoint } from './Checkpoint';

const MAX_WRITE_BYTES = 1024 * 1024;
/** Smaller parts are joined into one write. Larger ones are written without a copy. */
const MIN_WRITE_BYTES = 64 * 1024;
/** The comment's non-ASCII bytes mark the file as binary. */
const FILE_HEADER = encodeUtf8('%PDF-1.7\n%âãÏÓ\n');
const STREAM_START = encodeUtf8('\nstream\n');
const STREAM_END = encodeUtf8('\nendstream');
const OBJECT_END = encodeUtf8('\nendobj\n');

function serializeObject(object: PDFObject): Uint8Array[] {
  if (object instanceof PDFStream) {
    object.updateDict();
    return [...serializeObject(object.dict), STREAM_START, object.getContents(), STREAM_END];
  }
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return [bytes];
}

/**
 * Appends the objects of `context` to a file and releases them. `PDFDocument.save` would hold the
 * whole file in memory and copy every stream in a per-byte loop.
 */
export class PdfFileWriter {
  readonly context = PDFContext.create();

  private sizeBytes = FILE_HEADER.length;
  private readonly writer: FileWriter;
  private readonly objectOffsets: number[] = [];
  private pendingParts = [FILE_HEADER];
  private pendingBytes = FILE_HEADER.length;
  private isOpen = true;

  constructor(
    private readonly fileSystem: FileSystem,
    uri: string,
    private readonly checkpoint: Checkpoint,
  ) {
    this.writer = fileSystem.openWriter(uri);
  }

  /** Writes and releases the objects that were registered since the last call. */
  async flush(): Promise<void> {
    for (const [ref, object] of this.context.enumerateIndirectObjects()) {
      this.objectOffsets[ref.objectNumber - 1] = this.sizeBytes;
      await this.writeParts([
        encodeUtf8(`${ref.objectNumber} 0 obj\n`),
        ...serializeObject(object),
        OBJECT_END,
      ]);
      this.context.delete(ref);
      await this.checkpoint();
    }
  }

  /** Completes and closes the file. Its trailer has no Info dictionary, so it has no metadata. */
  async finish(catalogRef: PDFRef): Promise<void> {
    await this.flush();
    const entryCount = this.objectOffsets.length + 1;
    const lines = [
      `xref\n0 ${entryCount}\n0000000000 65535 f `,
      ...this.objectOffsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n `),
      `trailer\n<< /Size ${entryCount} /Root ${catalogRef.toString()} >>`,
      `startxref\n${this.sizeBytes}\n%%EOF\n`,
    ];
    await this.writeParts([encodeUtf8(lines.join('\n'))]);
    await this.writePendingParts();
    this.close();
  }

  /** Does nothing after the first call. */
  close(): void {
    if (this.isOpen) this.writer.close();
    this.isOpen = false;
  }

  private async writeParts(parts: Uint8Array[]): Promise<void> {
    for (const part of parts) {
      this.sizeBytes += part.length;
      if (part.length >= MIN_WRITE_BYTES) {
        await this.writePendingParts();
        await this.appendBytes(part);
      } else {
        this.pendingParts.push(part);
        this.pendingBytes += part.length;
      }
    }
    if (this.pendingBytes >= MIN_WRITE_BYTES) await this.writePendingParts();
  }

  private async writePendingParts(): Promise<void> {
    const bytes = concatBytes(this.pendingParts);
    this.pendingParts = [];
    this.pendingBytes = 0;
    await this.appendBytes(bytes);
  }

  private async appendBytes(bytes: Uint8Array): Promise<void> {
    assertFreeSpace(this.fileSystem, bytes.length);
    for (let offset = 0; offset < bytes.length; offset += MAX_WRITE_BYTES) {
      await this.writer.append(bytes.subarray(offset, offset + MAX_WRITE_BYTES));
      await this.checkpoint();
    }
  }
}
