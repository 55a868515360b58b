import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

let worker;

afterAll(() => worker?.terminate());

/** Reads `bytes` with pdf.js, which shares no code with the app's writer. */
export async function readPdf(bytes) {
  worker ??= new Worker(path.join(__dirname, 'readPdfWorker.mjs'));
  worker.postMessage(new Uint8Array(bytes));
  const [json] = await once(worker, 'message');
  return JSON.parse(json);
}
