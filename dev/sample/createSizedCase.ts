import { DateTime } from 'luxon';

import { EVIDENCE_CATEGORIES } from '@/content/types';
import { insertEvidenceItem } from '@/data/evidence/evidenceRepository';
import { insertRentEntry } from '@/data/rent/rentRepository';
import type { CaseStorage } from '@/storage/openCaseStorage';

import type { FakeServices } from '../fakes/createFakeServices';
import { createCase } from './createCase';
import { insertKeyDate } from './insertKeyDate';
import { drawStainedCeiling } from './samplePictures';

export const CASE_SIZES = {
  usual: { itemCount: 20, dateCount: 5, rentCount: 12 },
  huge: { itemCount: 2000, dateCount: 200, rentCount: 500 },
};
export type CaseSize = keyof typeof CASE_SIZES;

type GetDate = (dayOffset: number) => string;

/** Every item has its own two encrypted files, which hold the same picture. */
async function addPhotos(
  { db, files }: CaseStorage,
  itemCount: number,
  getDate: GetDate,
): Promise<void> {
  const bytes = await drawStainedCeiling();
  for (let index = 0; index < itemCount; index += 1) {
    const id = `photo-${index}`;
    const paths = { encryptedPath: `${id}.original`, thumbnailPath: `${id}.thumbnail` };
    await Promise.all(Object.values(paths).map((name) => files.writeBytes(name, bytes)));
    insertEvidenceItem(db, {
      ...paths,
      id,
      kind: 'photo',
      category: EVIDENCE_CATEGORIES[index % EVIDENCE_CATEGORIES.length] ?? 'rent',
      title: `Photo ${index + 1}`,
      eventDate: getDate(-index),
      mimeType: 'image/jpeg',
      sizeBytes: bytes.length,
      addedAt: index,
    });
  }
}

/** A case for benchmarks and crowded screens. A fifth of its dates are past; the rest have reminders. */
export async function createSizedCase(services: FakeServices, size: CaseSize): Promise<void> {
  const { itemCount, dateCount, rentCount } = CASE_SIZES[size];
  const today = DateTime.fromMillis(services.clock.getTimeMs());
  const getDate: GetDate = (dayOffset) => today.plus({ days: dayOffset }).toFormat('yyyy-MM-dd');
  services.notifications.permission = 'granted';

  await createCase(services, {}, async (storage) => {
    await addPhotos(storage, itemCount, getDate);
    for (let index = 0; index < dateCount; index += 1) {
      const date = getDate(5 * index - dateCount + 4);
      insertKeyDate(storage.db, {
        id: `date-${index}`,
        label: `Hearing ${index + 1}`,
        date,
        reminderLeadDays: 1,
      });
    }
    for (let index = 0; index < rentCount; index += 1) {
      insertRentEntry(storage.db, {
        id: `rent-${index}`,
        kind: index % 2 === 0 ? 'due' : 'paid',
        date: getDate(-7 * index),
        amountCents: 95_000,
        method: null,
        receiptItemId: null,
        addedAt: index,
      });
    }
  });
}
