import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import type { TaskOptions } from '@/storage/cancellation';
import { UnreadableFileError } from '@/storage/EncryptedFileStore';

import type { DocumentContext, ItemProblem } from '../documentTypes';
import type { Checkpoint } from '../pdf/Checkpoint';
import { createImageGraphic } from '../pdf/createImageGraphic';
import type { PageFlow } from '../pdf/PageFlow';
import { importPdf } from '../pdfImport/importPdf';
import { PdfImportError } from '../pdfImport/PdfImportError';
import { addFittedGraphic, addPhoto } from './addGraphic';
import { formatCount, formatEventDate, textStyles } from './documentStyle';
import { createExhibit, type Exhibit } from './Exhibit';
import { getEncryptedPath } from './getEncryptedPath';
import type { ImageRenderer } from './ImageRenderer';

const PARAGRAPH_GAP = 10;

const KIND_LABELS = { photo: 'Photo', video: 'Video', pdf: 'PDF', note: 'Tenant’s note' };

const SLIP_SHEET_REASONS = {
  password: 'This PDF is protected by a password, so it is not copied here.',
  unsupported: 'This PDF could not be copied here exactly as it appears.',
};

export interface ExhibitTask extends DocumentContext, TaskOptions {
  checkpoint: Checkpoint;
  imageRenderer: ImageRenderer;
}

/** A slip sheet has both an `exhibit` and a `problem`. */
export interface ExhibitResult {
  exhibit?: Exhibit;
  problem?: ItemProblem['reason'];
}

function formatVideoLength(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  const parts = [
    minutes > 0 && formatCount(minutes, 'minute'),
    seconds > 0 && formatCount(seconds, 'second'),
  ];
  return parts.filter(Boolean).join(' ');
}

function addNotice(flow: PageFlow, headline: string, explanation: string): void {
  flow.ensureHeight(4 * textStyles.body.lineHeight);
  flow.addSpace(PARAGRAPH_GAP / 2);
  flow.addText(headline, textStyles.bodyBold);
  flow.addText(explanation, textStyles.body);
  flow.addSpace(PARAGRAPH_GAP);
}

async function addPhotoItem(
  task: ExhibitTask,
  item: EvidenceItem,
  exhibit: Exhibit,
): Promise<ExhibitResult> {
  const image = await task.imageRenderer.renderImage(item);
  if (!image) return { problem: 'undecodable' };
  addPhoto(exhibit.flow, await createImageGraphic(image.bytes));
  return { exhibit: { ...exhibit, mediaBytes: image.bytes.length } };
}

async function addVideoItem(
  task: ExhibitTask,
  item: EvidenceItem,
  exhibit: Exhibit,
): Promise<ExhibitResult> {
  const still = await task.imageRenderer.renderImage(item, task.onProgress);
  const length = item.durationSec ? ` Length: ${formatVideoLength(item.durationSec)}.` : '';
  const stillNote = still
    ? 'Below is one still picture from it.'
    : 'No still picture could be made.';
  addNotice(
    exhibit.flow,
    `This exhibit is a video.${length}`,
    `The video is on the tenant’s phone. ${stillNote}\nAsk the court clerk how to show a video at the hearing.`,
  );
  if (still) addFittedGraphic(exhibit.flow, await createImageGraphic(still.bytes));
  return { exhibit: { ...exhibit, mediaBytes: still?.bytes.length ?? 0 } };
}

async function addPdfItem(
  task: ExhibitTask,
  item: EvidenceItem,
  exhibit: Exhibit,
): Promise<ExhibitResult> {
  const { flow } = exhibit;
  try {
    const bytes = await task.storage.files.readBytes(getEncryptedPath(item), task);
    const { graphics, sizeBytes } = await importPdf(bytes, task.checkpoint);
    for (const [index, graphic] of graphics.entries()) {
      if (index > 0) flow.startPage();
      addFittedGraphic(flow, graphic);
      await task.checkpoint();
    }
    return { exhibit: { ...exhibit, mediaBytes: sizeBytes } };
  } catch (error) {
    if (!(error instanceof PdfImportError)) throw error;
    if (error.failure === 'damaged') return { problem: 'damaged' };
    addNotice(
      flow,
      'Print this exhibit separately and put it behind this page.',
      SLIP_SHEET_REASONS[error.failure],
    );
    return { exhibit, problem: error.failure };
  }
}

function addNoteItem(_task: ExhibitTask, item: EvidenceItem, exhibit: Exhibit): ExhibitResult {
  exhibit.flow.addRule(0.75, 0);
  exhibit.flow.addSpace(PARAGRAPH_GAP);
  exhibit.flow.addText(item.noteText ?? '', textStyles.body);
  return { exhibit };
}

const ADD_FUNCTIONS = {
  photo: addPhotoItem,
  video: addVideoItem,
  pdf: addPdfItem,
  note: addNoteItem,
};

/** Prints `item.description` unless it is null. */
export async function createEvidenceExhibit(
  task: ExhibitTask,
  item: EvidenceItem,
  number: number,
): Promise<ExhibitResult> {
  const exhibit = createExhibit({
    number,
    title: item.title,
    kindLabel: KIND_LABELS[item.kind],
    dateLabel: formatEventDate(item.eventDate),
  });
  if (item.description !== null) {
    exhibit.flow.addText(`Tenant’s description: ${item.description}`, textStyles.body);
    exhibit.flow.addSpace(PARAGRAPH_GAP);
  }
  try {
    return await ADD_FUNCTIONS[item.kind](task, item, exhibit);
  } catch (error) {
    if (error instanceof UnreadableFileError) return { problem: 'unreadable' };
    throw error;
  }
}
