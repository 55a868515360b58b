import { DateTime } from 'luxon';

import { getStateContent } from '@/content/loadContent';
import { saveAnswer } from '@/data/answers/answersRepository';
import { getCase } from '@/data/case/caseRepository';
import type { Database } from '@/platform/storageServices';

import type { FakeServices } from '../fakes/createFakeServices';
import { type CaseOptions, createCase } from './createCase';
import { insertKeyDate } from './insertKeyDate';
import { addSampleEvidence } from './sampleEvidence';
import { addSampleRent } from './sampleRent';

function addSampleDates(db: Database, getDate: (dayOffset: number) => string): void {
  insertKeyDate(db, {
    id: 'notice',
    label: 'Move-out date on notice',
    date: getDate(-7),
    confirmedWithClerk: true,
  });
  insertKeyDate(db, {
    id: 'rent-aid',
    label: 'Proof of rent aid due',
    date: getDate(15),
    source: 'clerk',
    confirmedWithClerk: true,
  });
  insertKeyDate(db, {
    id: 'hearing',
    label: 'Hearing',
    date: getDate(10),
    time: '09:00',
    reminderLeadDays: 3,
    isHearing: true,
  });
}

/** The questions that the sample evidence and rent record support, in any state. */
const RAISED_QUESTION_IDS =
  /-(ignored-repairs|amount-too-high|rent-overstated|rent-offer-refused|offered-rent)$/;

/** Raises the supported defenses, is unsure of the second question and raises no other. */
function addSampleAnswers(db: Database, nowMs: number): void {
  const { state } = getCase(db);
  if (state === 'OTHER') return;
  const { questions, defenses } = getStateContent(state, 'en');
  const triggers = defenses.flatMap((defense) => defense.triggers);
  for (const question of questions) {
    const isYesTrigger = triggers.some(
      ({ questionId, answer }) => questionId === question.id && answer === 'yes',
    );
    const answer = isYesTrigger === RAISED_QUESTION_IDS.test(question.id) ? 'yes' : 'no';
    saveAnswer(db, question.id, question.order === 2 ? 'unsure' : answer, nowMs);
  }
}

/** An invented case with something on every screen. */
export async function createSampleCase(
  services: FakeServices,
  options: CaseOptions,
): Promise<void> {
  const nowMs = services.clock.getTimeMs();
  const getDate = (dayOffset: number) =>
    DateTime.fromMillis(nowMs).plus({ days: dayOffset }).toFormat('yyyy-MM-dd');
  const details = {
    tenantName: 'María Núñez',
    landlordName: 'Riverbend Properties LLC',
    courtName: '36th District Court',
    caseNumber: '26-01234-LT',
    // The notice in the sample evidence names the same amount.
    amountClaimedCents: 125_000,
    receivedOn: getDate(-3),
  };
  services.notifications.permission = 'granted';
  await createCase(services, { ...details, ...options }, async (storage) => {
    addSampleDates(storage.db, getDate);
    addSampleAnswers(storage.db, nowMs);
    await addSampleEvidence(services, storage);
    addSampleRent(services, storage);
  });
}
