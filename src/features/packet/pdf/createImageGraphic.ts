import { JpegEmbedder, PDFContext, PDFStream } from '@cantoo/pdf-lib';

import type { Graphic } from './Page';

/** Wraps `jpegBytes` without decoding or copying them. */
export async function createImageGraphic(jpegBytes: Uint8Array): Promise<Graphic> {
  const context = PDFContext.create();
  const embedder = await JpegEmbedder.for(jpegBytes);
  const stream = context.lookup(await embedder.embedIntoContext(context), PDFStream);
  return { kind: 'image', stream, width: embedder.width, height: embedder.height };
}
