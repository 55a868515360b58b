import { generatePacket } from '@/features/packet/documents/generatePacket';

import { readPdf } from './readPdf';

const FRONT_PAGE_COUNT = 2;

export const ALL_OFF = {
  includeNotes: false,
  includeDescriptions: false,
  includeRentRecord: false,
};

/** Generates a packet and reads its first volume with pdf.js. */
export async function generateAndReadPacket(context, items, options = {}) {
  const document = await generatePacket(context, { ...ALL_OFF, ...options, items });
  const bytes = context.services.fileSystem.readFile(document.volumes[0].uri);
  const pdf = await readPdf(bytes);
  return { ...document, ...pdf, bytes, exhibitPages: pdf.pages.slice(FRONT_PAGE_COUNT) };
}
