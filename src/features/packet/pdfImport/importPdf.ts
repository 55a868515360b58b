import {
  PDFArray,
  PDFName,
  PDFNull,
  type PDFPageLeaf,
  PDFRawStream,
  type PDFStream,
} from '@cantoo/pdf-lib';

import { concatBytes, encodeUtf8 } from '@/storage/bytes';
import { CancelledError } from '@/storage/cancellation';

import type { Checkpoint } from '../pdf/Checkpoint';
import { formatOperands, type Graphic } from '../pdf/Page';
import { createFieldAppearances, listAppearances } from './annotations';
import { decodeStream } from './decodeStream';
import {
  type Box,
  getRotationMatrix,
  IDENTITY_MATRIX,
  intersectBoxes,
  isEmptyBox,
  readBox,
  transformBox,
} from './geometry';
import { loadPdf } from './loadPdf';
import { PdfImportError } from './PdfImportError';
import { removeHiddenData } from './removeHiddenData';

const STREAM_SEPARATOR = encodeUtf8('\n');

export interface ImportedPdf {
  /** One for each page. */
  graphics: Graphic[];
  sizeBytes: number;
}

function getVisibleBox(page: PDFPageLeaf): Box {
  const mediaBox = readBox(page.MediaBox());
  if (isEmptyBox(mediaBox)) throw new PdfImportError('damaged', 'A page has an empty MediaBox');
  const cropBox = intersectBoxes(mediaBox, readBox(page.CropBox() ?? page.MediaBox()));
  return isEmptyBox(cropBox) ? mediaBox : cropBox;
}

function listContentStreams(page: PDFPageLeaf): PDFRawStream[] {
  const entry = page.get(PDFName.Contents);
  if (entry === undefined || entry === PDFNull) return [];
  const contents = page.context.lookup(entry);
  return (contents instanceof PDFArray ? contents.asArray() : [contents]).map((element) => {
    const stream = page.context.lookup(element);
    if (stream instanceof PDFRawStream) return stream;
    throw new PdfImportError('damaged', 'A content stream is missing');
  });
}

/** Returns the content of `page` as a form XObject, which confines its graphics state. */
async function createContentForm(page: PDFPageLeaf, box: Box, checkpoint: Checkpoint) {
  const entries = {
    Subtype: 'Form',
    BBox: box,
    Resources: page.getInheritableAttribute(PDFName.Resources) ?? {},
    Group: page.get(PDFName.of('Group')),
  };
  const streams = listContentStreams(page);
  // Decoding also detects damage, so it runs for a single stream too.
  const decodedParts: Uint8Array[] = [];
  for (const stream of streams) {
    decodedParts.push(await decodeStream(stream, checkpoint), STREAM_SEPARATOR);
  }

  const [firstStream] = streams;
  if (!firstStream || streams.length > 1) {
    return page.context.stream(concatBytes(decodedParts), entries);
  }
  return page.context.stream(firstStream.contents, {
    ...entries,
    Filter: firstStream.dict.get(PDFName.of('Filter')),
    DecodeParms: firstStream.dict.get(PDFName.of('DecodeParms')),
  });
}

/** Returns `page` as a viewer shows it: cropped, rotated and with its annotations drawn. */
async function createPageGraphic(page: PDFPageLeaf, checkpoint: Checkpoint): Promise<Graphic> {
  const box = getVisibleBox(page);
  const content = {
    stream: await createContentForm(page, box, checkpoint),
    matrix: IDENTITY_MATRIX,
  };
  const xObjects: Record<string, PDFStream> = {};
  const operators = [content, ...listAppearances(page)].map(({ stream, matrix }, index) => {
    xObjects[`Layer${index}`] = stream;
    return `q ${formatOperands(...matrix)} cm /Layer${index} Do Q`;
  });

  const rotationMatrix = getRotationMatrix(box, page.Rotate()?.asNumber() ?? 0);
  const stream = page.context.stream(operators.join('\n'), {
    Subtype: 'Form',
    BBox: box,
    Matrix: rotationMatrix,
    Resources: { XObject: xObjects },
  });
  const [, , width, height] = transformBox(box, rotationMatrix);
  return { kind: 'form', stream, width, height };
}

async function importPages(bytes: Uint8Array, checkpoint: Checkpoint): Promise<ImportedPdf> {
  const pdf = await loadPdf(bytes);
  const pages = pdf.getPages();
  if (pages.length === 0 || pages.length < pdf.catalog.Pages().Count().asNumber()) {
    throw new PdfImportError('damaged', `The page tree has only ${pages.length} pages`);
  }
  await checkpoint();
  await createFieldAppearances(pdf);

  const graphics: Graphic[] = [];
  for (const page of pages) {
    graphics.push(await createPageGraphic(page.node, checkpoint));
    await checkpoint();
  }
  const streams = graphics.map(({ stream }) => stream);
  return { graphics, sizeBytes: await removeHiddenData(streams, checkpoint) };
}

/** Rejects with `PdfImportError`, or with `CancelledError` from `checkpoint`. */
export async function importPdf(bytes: Uint8Array, checkpoint: Checkpoint): Promise<ImportedPdf> {
  try {
    return await importPages(bytes, checkpoint);
  } catch (cause) {
    if (cause instanceof PdfImportError || cause instanceof CancelledError) throw cause;
    throw new PdfImportError('damaged', 'pdf-lib could not read the PDF', { cause });
  }
}
