CREATE TABLE `answers` (
	`caseId` text NOT NULL,
	`questionId` text NOT NULL,
	`answer` text NOT NULL,
	`answeredAt` integer NOT NULL,
	PRIMARY KEY(`caseId`, `questionId`),
	FOREIGN KEY (`caseId`) REFERENCES `cases`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `backupState` (
	`recoveryCode` text PRIMARY KEY NOT NULL,
	`isCodeConfirmed` integer DEFAULT false NOT NULL,
	`changeCount` integer DEFAULT 0 NOT NULL,
	`savedChangeCount` integer,
	`savedAt` integer
);
--> statement-breakpoint
CREATE TABLE `cases` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text,
	`paperType` text,
	`newYorkRegion` text,
	`newYorkCaseType` text,
	`county` text,
	`receivedOn` text,
	`tenantName` text,
	`landlordName` text,
	`courtName` text,
	`caseNumber` text,
	`amountClaimedCents` integer,
	`notes` text,
	`disclaimerAcceptedAt` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `completedSteps` (
	`caseId` text NOT NULL,
	`stepId` text NOT NULL,
	`completedAt` integer NOT NULL,
	PRIMARY KEY(`caseId`, `stepId`),
	FOREIGN KEY (`caseId`) REFERENCES `cases`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `evidenceItems` (
	`id` text PRIMARY KEY NOT NULL,
	`caseId` text NOT NULL,
	`category` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`eventDate` text,
	`description` text,
	`encryptedPath` text,
	`thumbnailPath` text,
	`mimeType` text,
	`sizeBytes` integer,
	`sha256` text,
	`durationSec` integer,
	`noteText` text,
	`addedAt` integer NOT NULL,
	FOREIGN KEY (`caseId`) REFERENCES `cases`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `evidenceItemsByCategory` ON `evidenceItems` (`category`,`eventDate`,`addedAt`);--> statement-breakpoint
CREATE INDEX `evidenceItemsBySha256` ON `evidenceItems` (`sha256`);--> statement-breakpoint
CREATE TABLE `keyDates` (
	`id` text PRIMARY KEY NOT NULL,
	`caseId` text NOT NULL,
	`label` text NOT NULL,
	`date` text NOT NULL,
	`time` text,
	`source` text NOT NULL,
	`confirmedWithClerk` integer DEFAULT false NOT NULL,
	`reminderLeadDays` integer NOT NULL,
	`isHearing` integer DEFAULT false NOT NULL,
	`notificationId` text,
	`calendarEventId` text,
	FOREIGN KEY (`caseId`) REFERENCES `cases`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `keyDatesByDate` ON `keyDates` (`date`,`time`);--> statement-breakpoint
CREATE TABLE `rentEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`caseId` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`amountCents` integer NOT NULL,
	`method` text,
	`receiptItemId` text,
	`addedAt` integer NOT NULL,
	FOREIGN KEY (`caseId`) REFERENCES `cases`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`receiptItemId`) REFERENCES `evidenceItems`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `rentEntriesByDate` ON `rentEntries` (`date`,`addedAt`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`appLock` integer DEFAULT false NOT NULL,
	`contentVersion` text NOT NULL,
	`onboardingDone` integer DEFAULT false NOT NULL,
	`language` text
);
