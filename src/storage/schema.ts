import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  CONTENT_LANGUAGES,
  EVIDENCE_CATEGORIES,
  NEW_YORK_CASE_TYPES,
  NEW_YORK_REGIONS,
  PAPER_TYPES,
  STATE_CODES,
} from '../content/types';

// A calendar date is `YYYY-MM-DD`, a time is `HH:mm`, and a column named `…At` holds
// milliseconds since the epoch.

function createFlagColumn() {
  return integer({ mode: 'boolean' }).notNull().default(false);
}

function createCaseIdColumn() {
  return text()
    .notNull()
    .references(() => cases.id, { onDelete: 'cascade' });
}

/** One row, with the preferences of this phone. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  appLock: createFlagColumn(),
  contentVersion: text().notNull(),
  onboardingDone: createFlagColumn(),
  /** Null follows the phone's language. */
  language: text({ enum: CONTENT_LANGUAGES }),
});

/** At most one row. `state` and `paperType` are null until the start flow stores them. */
export const cases = sqliteTable('cases', {
  id: text().primaryKey(),
  state: text({ enum: [...STATE_CODES, 'OTHER'] }),
  paperType: text({ enum: PAPER_TYPES }),
  newYorkRegion: text({ enum: NEW_YORK_REGIONS }),
  newYorkCaseType: text({ enum: NEW_YORK_CASE_TYPES }),
  county: text(),
  receivedOn: text(),
  tenantName: text(),
  landlordName: text(),
  courtName: text(),
  caseNumber: text(),
  amountClaimedCents: integer(),
  notes: text(),
  disclaimerAcceptedAt: integer().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const keyDates = sqliteTable(
  'keyDates',
  {
    id: text().primaryKey(),
    caseId: createCaseIdColumn(),
    label: text().notNull(),
    date: text().notNull(),
    time: text(),
    source: text({ enum: ['papers', 'clerk', 'other'] }).notNull(),
    confirmedWithClerk: createFlagColumn(),
    reminderLeadDays: integer().$type<0 | 1 | 3 | 7>().notNull(),
    /** Marks the one date that Case details also edits. */
    isHearing: createFlagColumn(),
    notificationId: text(),
    calendarEventId: text(),
  },
  (table) => [index('keyDatesByDate').on(table.date, table.time)],
);

export const evidenceItems = sqliteTable(
  'evidenceItems',
  {
    id: text().primaryKey(),
    caseId: createCaseIdColumn(),
    category: text({ enum: EVIDENCE_CATEGORIES }).notNull(),
    kind: text({ enum: ['photo', 'pdf', 'video', 'note'] }).notNull(),
    title: text().notNull(),
    eventDate: text(),
    description: text(),
    /** Names in `EncryptedFileStore`. */
    encryptedPath: text(),
    thumbnailPath: text(),
    mimeType: text(),
    sizeBytes: integer(),
    sha256: text(),
    durationSec: integer(),
    noteText: text(),
    addedAt: integer().notNull(),
  },
  (table) => [
    index('evidenceItemsByCategory').on(table.category, table.eventDate, table.addedAt),
    index('evidenceItemsBySha256').on(table.sha256),
  ],
);

/** Unsaved form values as JSON, so that they survive a restart. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

export const answers = sqliteTable(
  'answers',
  {
    caseId: createCaseIdColumn(),
    questionId: text().notNull(),
    answer: text({ enum: ['yes', 'no', 'unsure'] }).notNull(),
    answeredAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.caseId, table.questionId] })],
);

/** One row for each ticked checklist step. */
export const completedSteps = sqliteTable(
  'completedSteps',
  {
    caseId: createCaseIdColumn(),
    stepId: text().notNull(),
    completedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.caseId, table.stepId] })],
);

export const rentEntries = sqliteTable(
  'rentEntries',
  {
    id: text().primaryKey(),
    caseId: createCaseIdColumn(),
    kind: text({ enum: ['due', 'paid', 'refused'] }).notNull(),
    date: text().notNull(),
    amountCents: integer().notNull(),
    method: text({ enum: ['cash', 'check', 'money_order', 'online', 'agency', 'other'] }),
    receiptItemId: text().references(() => evidenceItems.id, { onDelete: 'set null' }),
    addedAt: integer().notNull(),
  },
  (table) => [index('rentEntriesByDate').on(table.date, table.addedAt)],
);

/** At most one row, from the moment that the recovery code is created. */
export const backupState = sqliteTable('backupState', {
  recoveryCode: text().primaryKey(),
  isCodeConfirmed: createFlagColumn(),
  /** Incremented by the triggers of `createChangeTriggers`. */
  changeCount: integer().notNull().default(0),
  /** The `changeCount` of the case in the last saved backup. */
  savedChangeCount: integer(),
  savedAt: integer(),
});
