import { CONTENT_VERSION } from '@/content/loadContent';
import type { Database } from '@/platform/storageServices';
import { settings } from '@/storage/schema';

import { deleteObsoleteAnswers } from '../answers/answersRepository';

export type Settings = typeof settings.$inferSelect;
export type SettingsChanges = Partial<Omit<Settings, 'id'>>;

const SETTINGS_ROW_ID = 1;

export function getSettings(db: Database): Settings {
  const [row] = db.select().from(settings).all();
  if (!row) throw new Error('The settings row is missing; initializeSettings must run first');
  return row;
}

export function updateSettings(db: Database, changes: SettingsChanges): void {
  db.update(settings).set(changes).run();
}

/** Creates the settings row, and adapts the stored answers when the content version changed. */
export function initializeSettings(db: Database): void {
  db.insert(settings)
    .values({ id: SETTINGS_ROW_ID, contentVersion: CONTENT_VERSION })
    .onConflictDoNothing()
    .run();
  if (getSettings(db).contentVersion === CONTENT_VERSION) return;
  db.transaction((transaction) => {
    deleteObsoleteAnswers(transaction);
    updateSettings(transaction, { contentVersion: CONTENT_VERSION });
  });
}
