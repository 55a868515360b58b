// Loading the worker module here makes PDF.js run on this thread, with no worker URL to serve.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const PAGE_WIDTH_PIXELS = 1000;

/** Yields a canvas for each page. Throws for a damaged or password-protected file. */
export async function* renderPdfPages(bytes: Uint8Array): AsyncGenerator<HTMLCanvasElement> {
  // PDF.js takes ownership of the buffer.
  const loadingTask = getDocument({ data: bytes.slice(), verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      yield canvas;
    }
  } finally {
    await loadingTask.destroy();
  }
}
