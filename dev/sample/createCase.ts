import {
  acceptDisclaimer,
  type CaseChanges,
  type CaseState,
  changeState,
  updateCase,
} from '@/data/case/caseRepository';
import { initializeSettings, updateSettings } from '@/data/settings/settingsRepository';
import type { PlatformServices } from '@/platform/PlatformServices';
import { type CaseStorage, openCaseStorage } from '@/storage/openCaseStorage';

export interface CaseOptions extends CaseChanges {
  state?: CaseState;
}

/** Stores a case whose start flow is finished, runs `addData` and closes the storage. */
export async function createCase(
  services: PlatformServices,
  { state = 'MI', paperType = 'summons', ...details }: CaseOptions = {},
  addData?: (storage: CaseStorage) => Promise<void> | void,
): Promise<void> {
  const storage = await openCaseStorage(services);
  const { db } = storage;
  const nowMs = services.clock.getTimeMs();
  try {
    initializeSettings(db);
    acceptDisclaimer(db, services.cipher.createUuid(), nowMs);
    changeState(db, state, nowMs);
    updateCase(db, { paperType, ...details }, nowMs);
    updateSettings(db, { onboardingDone: true });
    await addData?.(storage);
  } finally {
    storage.close();
  }
}
