// pdf.js is an ES module that Jest cannot load, so it runs in a worker thread.
import { parentPort } from 'node:worker_threads';

import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPage(page) {
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const textItems = items
    .filter(({ str }) => str.trim() !== '')
    .map(({ str, transform: [a, b, , , x, y], width }) => ({
      text: str,
      x,
      y,
      width,
      clockwiseDegrees: (360 - Math.round((Math.atan2(b, a) * 180) / Math.PI)) % 360,
    }));
  return {
    size: page.view.slice(2),
    text: textItems.map(({ text }) => text).join(' '),
    textItems,
    images: argsArray
      .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
      .map(([, width, height]) => ({ width, height })),
    annotationCount: (await page.getAnnotations()).length,
  };
}

parentPort.on('message', async (data) => {
  const loadingTask = getDocument({ data, stopAtErrors: true, verbosity: VerbosityLevel.ERRORS });
  const pdf = await loadingTask.promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++)
    pages.push(await readPage(await pdf.getPage(number)));
  await loadingTask.destroy();
  parentPort.postMessage(JSON.stringify({ pages, text: pages.map(({ text }) => text).join('\n') }));
});
