import { PDFArray, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { readPdfCondition } from '@/data/evidence/pdfCondition';
import type { FileReader } from '@/platform/storageServices';

import { PdfImportError } from './PdfImportError';

/** pdf-lib decrypts in JavaScript, byte by byte, and cannot pause within a stream. */
const MAX_ENCRYPTED_BYTES = 2 * 1024 * 1024;

const LOAD_OPTIONS = { updateMetadata: false, preserveXFA: true };
/** The number of objects that the parser reads before it yields the thread. */
const PARSE_SPEEDS = { plain: 100, encrypted: 10 };

function createBytesReader(bytes: Uint8Array): FileReader {
  return {
    sizeBytes: bytes.length,
    read: (offset, byteCount) => Promise.resolve(bytes.subarray(offset, offset + byteCount)),
    close: () => undefined,
  };
}

async function decryptPdf(bytes: Uint8Array): Promise<PDFDocument> {
  if (bytes.length > MAX_ENCRYPTED_BYTES) {
    throw new PdfImportError(
      'unsupported',
      `An encrypted PDF of ${bytes.length} bytes is too large`,
    );
  }
  const options = { ...LOAD_OPTIONS, parseSpeed: PARSE_SPEEDS.encrypted, password: '' };
  return PDFDocument.load(bytes, options).catch((cause: unknown) => {
    throw new PdfImportError('password', 'The empty password does not open the PDF', { cause });
  });
}

/** A copied page has no layer settings, so a hidden layer would become visible. */
function hasHiddenLayer({ catalog }: PDFDocument): boolean {
  const layerSettings = catalog
    .lookupMaybe(PDFName.of('OCProperties'), PDFDict)
    ?.lookupMaybe(PDFName.of('D'), PDFDict);
  if (!layerSettings) return false;
  const hiddenLayers = layerSettings.lookupMaybe(PDFName.of('OFF'), PDFArray);
  const baseState = layerSettings.lookup(PDFName.of('BaseState'));
  return baseState === PDFName.of('OFF') || (hiddenLayers?.size() ?? 0) > 0;
}

/** Also opens a PDF that has only an owner password. */
export async function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  // pdf-lib loads a truncated file without an error.
  if ((await readPdfCondition(createBytesReader(bytes))) === 'damaged') {
    throw new PdfImportError('damaged', 'The PDF has no end-of-file marker');
  }
  const options = { ...LOAD_OPTIONS, parseSpeed: PARSE_SPEEDS.plain, ignoreEncryption: true };
  const storedPdf = await PDFDocument.load(bytes, options);
  const pdf = storedPdf.isEncrypted ? await decryptPdf(bytes) : storedPdf;
  if (hasHiddenLayer(pdf)) throw new PdfImportError('unsupported', 'The PDF has a hidden layer');
  return pdf;
}
