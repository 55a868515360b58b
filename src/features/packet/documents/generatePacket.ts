import { getCase } from '@/data/case/caseRepository';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { findHearing } from '@/data/key-dates/keyDatesRepository';
import { getLocalDate } from '@/i18n/localDateTime';
import type { TaskOptions } from '@/storage/cancellation';

import type {
  DocumentContext,
  GeneratedDocument,
  ItemProblem,
  PacketRequest,
} from '../documentTypes';
import { createCheckpoint } from '../pdf/Checkpoint';
import { createEvidenceExhibit, type ExhibitTask } from './createEvidenceExhibit';
import { createRentExhibit, readRentRecord } from './createRentExhibit';
import { ImageRenderer } from './ImageRenderer';
import { PacketWriter } from './PacketWriter';

/** The share of an item's progress that its decryption takes. */
const DECRYPTION_SHARE = 0.7;
/** Bounds the photos that are decrypted at once, including the current one. */
const PREFETCH_ITEM_COUNT = 4;

/** The landlord sees the packet, so private text is removed before any layout code gets it. */
function selectPrintedItems(request: PacketRequest): EvidenceItem[] {
  const items = request.items.filter(({ kind }) => request.includeNotes || kind !== 'note');
  return request.includeDescriptions
    ? items
    : items.map((item) => ({ ...item, description: null }));
}

async function writePacket(
  task: ExhibitTask,
  writer: PacketWriter,
  request: PacketRequest,
): Promise<GeneratedDocument> {
  const { db } = task.storage;
  const items = selectPrintedItems(request);
  const problems: ItemProblem[] = [];
  const missingCharacters = new Set<string>();
  const titlesWithMissingCharacters: string[] = [];
  const exhibitNumbersByItemId = new Map<string, number>();
  let nextNumber = 1;
  // The last step writes the rent record, the covers and the indexes.
  const reportProgress = (stepCount: number) => task.onProgress?.(stepCount / (items.length + 1));

  for (const [index, item] of items.entries()) {
    await task.checkpoint();
    task.imageRenderer.prefetchPhotos(items.slice(index, index + PREFETCH_ITEM_COUNT));
    const onProgress = (fraction: number) => reportProgress(index + fraction * DECRYPTION_SHARE);
    const { exhibit, problem } = await createEvidenceExhibit(
      { ...task, onProgress },
      item,
      nextNumber,
    );
    if (problem) problems.push({ title: item.title, reason: problem });
    if (exhibit) {
      await writer.addExhibit(exhibit);
      exhibitNumbersByItemId.set(item.id, nextNumber);
      nextNumber += 1;
      for (const character of exhibit.flow.missingCharacters) missingCharacters.add(character);
      if (exhibit.flow.missingCharacters.size > 0) titlesWithMissingCharacters.push(item.title);
    }
    reportProgress(index + 1);
  }

  const rentRecord = request.includeRentRecord ? readRentRecord(db) : null;
  if (rentRecord) {
    await writer.addExhibit(createRentExhibit(rentRecord, nextNumber, exhibitNumbersByItemId));
  }

  const volumes = await writer.finish({
    caseRow: getCase(db),
    hearing: findHearing(db),
    preparedOn: getLocalDate(task.services.clock.getTimeMs()),
    hasMissingCharacters: missingCharacters.size > 0,
  });
  return {
    volumes,
    problems,
    missingCharacters: [...new Set([...writer.missingCharacters, ...missingCharacters])],
    titlesWithMissingCharacters,
  };
}

/** Rejects with `CancelledError`, `NotEnoughSpaceError` or a device error, and then leaves no file. */
export async function generatePacket(
  context: DocumentContext,
  request: PacketRequest,
  options: TaskOptions = {},
): Promise<GeneratedDocument> {
  const checkpoint = createCheckpoint(options.signal);
  const writer = new PacketWriter(context.services, checkpoint);
  const imageRenderer = new ImageRenderer(context, options.signal);
  try {
    return await writePacket(
      { ...context, ...options, checkpoint, imageRenderer },
      writer,
      request,
    );
  } catch (error) {
    await writer.deleteFiles();
    throw error;
  } finally {
    await imageRenderer.close();
  }
}
