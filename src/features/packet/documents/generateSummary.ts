import { getStateContent } from '@/content/loadContent';
import { getAnswers } from '@/data/answers/answersRepository';
import { getCase } from '@/data/case/caseRepository';
import { listEvidenceItems } from '@/data/evidence/evidenceRepository';
import { listKeyDates } from '@/data/key-dates/keyDatesRepository';
import { getLocalDate } from '@/i18n/localDateTime';
import type { TaskOptions } from '@/storage/cancellation';
import { runCleanups } from '@/storage/runCleanup';
import { createTemporaryFile, deleteTemporaryFile } from '@/storage/temporaryFiles';

import type { DocumentContext, GeneratedDocument } from '../documentTypes';
import { type Checkpoint, createCheckpoint } from '../pdf/Checkpoint';
import { DocumentWriter, type FinalPage } from '../pdf/DocumentWriter';
import type { PageFlow } from '../pdf/PageFlow';
import { readRentRecord } from './createRentExhibit';
import { drawFooter } from './documentStyle';
import { layOutSummary, type SummaryData } from './layOutSummary';

const MAX_PAGE_COUNT = 2;
/** More rows than two pages can hold. */
const MAX_ROW_LIMIT = 96;
const FOOTER_LABEL = 'Private  ·  Prepared by the tenant for legal aid';

function readSummaryData({ services, storage: { db } }: DocumentContext): SummaryData {
  const caseRow = getCase(db);
  return {
    caseRow,
    content: caseRow.state === 'OTHER' ? null : getStateContent(caseRow.state, 'en'),
    answers: getAnswers(db),
    keyDates: listKeyDates(db),
    rentRecord: readRentRecord(db),
    items: listEvidenceItems(db),
    today: getLocalDate(services.clock.getTimeMs()),
  };
}

/** Finds the largest row limit that fits, by binary search. */
async function fitSummary(data: SummaryData, checkpoint: Checkpoint): Promise<PageFlow> {
  const fullFlow = layOutSummary(data, MAX_ROW_LIMIT);
  if (fullFlow.pages.length <= MAX_PAGE_COUNT) return fullFlow;

  let fittingLimit = 1;
  let overflowingLimit = MAX_ROW_LIMIT;
  while (overflowingLimit - fittingLimit > 1) {
    await checkpoint();
    const rowLimit = Math.floor((fittingLimit + overflowingLimit) / 2);
    if (layOutSummary(data, rowLimit).pages.length <= MAX_PAGE_COUNT) fittingLimit = rowLimit;
    else overflowingLimit = rowLimit;
  }
  return layOutSummary(data, fittingLimit);
}

const drawSummaryFooter: FinalPage['drawFooter'] = (page, ...numbers) =>
  drawFooter(page, FOOTER_LABEL, ...numbers);

/** Rejects with `CancelledError`, `NotEnoughSpaceError` or a device error, and then leaves no file. */
export async function generateSummary(
  context: DocumentContext,
  { signal, onProgress }: TaskOptions = {},
): Promise<GeneratedDocument> {
  const { services } = context;
  const checkpoint = createCheckpoint(signal);
  const flow = await fitSummary(readSummaryData(context), checkpoint);
  onProgress?.(0.5);

  const uri = createTemporaryFile(services, 'summary', 'pdf');
  let writer: DocumentWriter | undefined;
  try {
    writer = new DocumentWriter(services.fileSystem, uri, checkpoint);
    const pages = await writer.writePages(flow.pages);
    await writer.finish(pages.map((page) => ({ ...page, drawFooter: drawSummaryFooter })));
  } catch (error) {
    await runCleanups([() => writer?.close(), () => deleteTemporaryFile(services, uri)]);
    throw error;
  }
  return {
    volumes: [{ uri, pageCount: flow.pages.length }],
    problems: [],
    missingCharacters: [...flow.missingCharacters],
    titlesWithMissingCharacters: [],
  };
}
