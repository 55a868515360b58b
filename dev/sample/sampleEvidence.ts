import { PDFDocument } from '@cantoo/pdf-lib';

import { insertEvidenceItem } from '@/data/evidence/evidenceRepository';
import { type ImportDetails, importEvidenceFile } from '@/data/evidence/importEvidenceFile';
import { getI18n } from '@/i18n/getI18n';
import type { CaseStorage } from '@/storage/openCaseStorage';

import videoUrl from '../../tests/fixtures/samples/video-5s.mp4';
import { canvasImageCodec } from '../fakes/browser/canvasImageCodec';
import type { FakeServices } from '../fakes/createFakeServices';
import { FakeImageProcessor } from '../fakes/FakeImageProcessor';
import {
  drawMold,
  drawPaper,
  drawRadiator,
  drawStainedCeiling,
  drawTextThread,
} from './samplePictures';

const MESSAGES = [
  ['Hi, I have the January rent.', 'Can I drop it off today?'],
  ['The office is closed today.', 'Try on Monday.'],
  ['I came by on Monday at 10.', 'Nobody was there.'],
  ['We are not taking payments', 'on your unit right now.'],
  ['I have the full $950 in a', 'money order.'],
  ['You need to talk to the', 'manager about that.'],
  ['Can you give me her number?', 'I want to pay.'],
  ['She will call you back', 'this week.'],
  ['No one has called me.', 'Can I mail it?'],
  ['Do not mail it.', 'We will send it back.'],
  ['The ceiling is also still', 'leaking in the bedroom.'],
  ['I will pass that on', 'to maintenance.'],
  ['I still have the money order.', 'Please let me know.'],
  ['It is with our lawyer now.', 'Wait for the papers.'],
];

async function createPdf(lines: string[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(lines.join('\n'), { x: 72, y: 720, size: 16, lineHeight: 28 });
  return pdf.save();
}

async function loadVideoFixture(): Promise<Uint8Array> {
  const response = await fetch(videoUrl);
  return new Uint8Array(await response.arrayBuffer());
}

function createSampleFiles(): (ImportDetails & { bytes: Promise<Uint8Array> })[] {
  return [
    {
      category: 'rent',
      title: 'Texts offering rent',
      eventDate: '2027-01-04',
      bytes: drawTextThread(MESSAGES),
    },
    {
      category: 'rent',
      title: 'December receipt',
      eventDate: '2026-12-01',
      bytes: drawPaper('#7a5c42', 'RENT RECEIPT', [
        'No. 4471        December 1, 2026',
        'Received for Apartment 2B',
        'Amount: $950.00',
        'Paid by: money order',
        'Balance due: $0.00',
      ]),
    },
    {
      category: 'rent',
      title: 'Bank statement',
      eventDate: '2026-11-30',
      bytes: createPdf(['Checking statement, November 2026', 'Nov 2   Rent payment   $950.00']),
    },
    {
      category: 'repairs',
      title: 'Leaking ceiling',
      eventDate: '2026-12-14',
      description: 'Over the bed. It drips each time the upstairs tub drains.',
      bytes: drawStainedCeiling(),
    },
    {
      category: 'repairs',
      title: 'Cold radiator',
      eventDate: '2026-12-09',
      bytes: loadVideoFixture(),
    },
    {
      category: 'repairs',
      title: 'City inspection',
      eventDate: '2026-12-02',
      bytes: createPdf(['Inspection report', '1. Active leak in the bedroom', '2. No heat']),
    },
    { category: 'repairs', title: 'Mold by the tub', eventDate: '2026-11-18', bytes: drawMold() },
    {
      category: 'notices',
      title: 'Notice on my door',
      eventDate: '2026-12-28',
      bytes: drawPaper('#3f5668', 'NOTICE TO QUIT', [
        'To the tenant of Apartment 2B:',
        'Your landlord says that you owe',
        '$1,250.00 in rent.',
        'Pay the rent or move out, or your',
        'landlord may take you to court.',
      ]),
    },
    {
      category: 'notices',
      title: 'Summons',
      eventDate: '2027-01-06',
      bytes: createPdf(['Summons', 'Landlord-tenant case', 'You are summoned to be in court.']),
    },
  ];
}

/** Adds ten items to an existing case through the real import. It needs a browser's canvas. */
export async function addSampleEvidence(
  services: FakeServices,
  storage: CaseStorage,
): Promise<void> {
  const { fileSystem, mediaPicker, cipher, clock } = services;
  // The video fixture is plain gray, so its still is drawn too.
  const imageProcessor = new FakeImageProcessor(fileSystem, {
    ...canvasImageCodec,
    renderVideoStill: async (_videoBytes, options) =>
      canvasImageCodec.renderJpeg(await drawRadiator(), options),
  });
  const context = { services: { ...services, imageProcessor }, storage, t: getI18n('en').t };
  for (const { bytes, ...details } of createSampleFiles()) {
    const uri = mediaPicker.writeImagePickerCopy({ name: null, bytes: await bytes });
    await importEvidenceFile(context, { uri, name: null, durationSec: null }, details);
    fileSystem.delete(uri);
  }
  insertEvidenceItem(storage.db, {
    id: cipher.createUuid(),
    kind: 'note',
    category: 'repairs',
    title: 'Call to landlord',
    eventDate: '2026-11-20',
    noteText:
      'Called the office about the leak. They said someone would come Friday. I stayed home all day and nobody came.',
    addedAt: clock.getTimeMs(),
  });
}
