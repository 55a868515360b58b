import { PAPER_TYPES } from '@/content/types';
import { CASE_STATES } from '@/data/case/caseRepository';

import { browserOptions } from '../fakes/browser/browserOptions';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createCase } from '../sample/createCase';
import { createSampleCase } from '../sample/createSampleCase';
import { createSizedCase } from '../sample/createSizedCase';

declare global {
  interface Window {
    /** Lets a browser test or the console inspect a fake or make it fail. */
    fakeServices?: FakeServices;
    /** A browser test defines this to change the fakes before the app launches. */
    prepareFakeServices?: (services: FakeServices) => Promise<void> | void;
  }
}

/** Reads `case`, `state`, `paper`, `language` and `today` from the page's query string. */
export async function createPreviewServices(query: URLSearchParams): Promise<FakeServices> {
  const today = query.get('today');
  const services = await createFakeServices({
    ...browserOptions,
    languageCodes: [query.get('language') ?? 'en'],
    nowMs: today === null ? undefined : new Date(`${today}T12:00`).getTime(),
  });
  const caseOptions = {
    state: CASE_STATES.find((state) => state === query.get('state')),
    paperType: PAPER_TYPES.find((paperType) => paperType === query.get('paper')),
  };
  const caseName = query.get('case');
  if (caseName === 'empty') await createCase(services, caseOptions);
  if (caseName === 'sample') await createSampleCase(services, caseOptions);
  if (caseName === 'usual' || caseName === 'huge') await createSizedCase(services, caseName);

  window.fakeServices = services;
  await window.prepareFakeServices?.(services);
  return services;
}
