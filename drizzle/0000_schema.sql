CREATE TABLE `pendingImports` (
	`id` text PRIMARY KEY NOT NULL,
	`trackerId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text NOT NULL,
	`trackerId` text NOT NULL,
	`occurredAt` integer NOT NULL,
	`endedAt` integer,
	`utcOffset` integer NOT NULL,
	`values` text NOT NULL,
	`note` text NOT NULL,
	`photoIds` text NOT NULL,
	`skipped` integer NOT NULL,
	`loggedBy` text,
	`kind` text,
	`trashedAt` integer,
	`importId` text,
	`version` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`authorDeviceId` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`syncedVersion` integer NOT NULL,
	`relayNonce` text,
	`keyGeneration` integer,
	`lineage` text,
	`extra` text,
	PRIMARY KEY(`id`, `trackerId`),
	FOREIGN KEY (`trackerId`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entries_by_time` ON `entries` (`trackerId`,`occurredAt`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_kind` ON `entries` (`trackerId`,`kind`,`occurredAt`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_queued` ON `entries` (`trackerId`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `entries_trashed` ON `entries` (`trashedAt`) WHERE trashedAt is not null;--> statement-breakpoint
CREATE TABLE `fields` (
	`id` text NOT NULL,
	`trackerId` text NOT NULL,
	`key` text,
	`label` text NOT NULL,
	`type` text NOT NULL,
	`unit` text,
	`options` text NOT NULL,
	`optionLabels` text NOT NULL,
	`min` real,
	`max` real,
	`required` integer NOT NULL,
	`showWhen` text,
	`aggregate` text NOT NULL,
	`faces` integer NOT NULL,
	`sortIndex` integer NOT NULL,
	`archived` integer NOT NULL,
	`version` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`authorDeviceId` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`syncedVersion` integer NOT NULL,
	`relayNonce` text,
	`keyGeneration` integer,
	`lineage` text,
	`extra` text,
	PRIMARY KEY(`trackerId`, `id`),
	FOREIGN KEY (`trackerId`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text NOT NULL,
	`trackerId` text NOT NULL,
	`entryId` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`localPath` text,
	`blobUrl` text,
	`uploadState` text NOT NULL,
	`version` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`authorDeviceId` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`syncedVersion` integer NOT NULL,
	`relayNonce` text,
	`keyGeneration` integer,
	`lineage` text,
	`extra` text,
	PRIMARY KEY(`id`, `trackerId`),
	FOREIGN KEY (`trackerId`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_entry` ON `photos` (`entryId`);--> statement-breakpoint
CREATE INDEX `photos_queued` ON `photos` (`trackerId`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `photos_to_send` ON `photos` (`trackerId`) WHERE deleted = 0 and uploadState != 'uploaded';--> statement-breakpoint
CREATE INDEX `photos_to_fetch` ON `photos` (`trackerId`) WHERE deleted = 0 and localPath is null;--> statement-breakpoint
CREATE INDEX `photos_removed` ON `photos` (`trackerId`) WHERE deleted = 1 and (dirty = 1 or localPath is not null);--> statement-breakpoint
CREATE TABLE `timers` (
	`id` text NOT NULL,
	`trackerId` text NOT NULL,
	`fieldId` text NOT NULL,
	`startedAt` integer NOT NULL,
	`utcOffset` integer NOT NULL,
	`state` text NOT NULL,
	`segments` text NOT NULL,
	`values` text NOT NULL,
	`startedBy` text,
	`version` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`authorDeviceId` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`syncedVersion` integer NOT NULL,
	`relayNonce` text,
	`keyGeneration` integer,
	`lineage` text,
	`extra` text,
	PRIMARY KEY(`id`, `trackerId`),
	FOREIGN KEY (`trackerId`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `timers_running` ON `timers` (`trackerId`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `timers_queued` ON `timers` (`trackerId`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `trackers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`icon` text NOT NULL,
	`color` text NOT NULL,
	`templateKey` text NOT NULL,
	`dayStartHour` integer NOT NULL,
	`schedules` text NOT NULL,
	`createdAt` integer NOT NULL,
	`ownerLabel` text,
	`sortIndex` integer NOT NULL,
	`keyId` text,
	`ownerUserId` text,
	`role` text NOT NULL,
	`shared` integer NOT NULL,
	`kindFieldId` text,
	`trashedAt` integer,
	`version` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`authorDeviceId` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`syncedVersion` integer NOT NULL,
	`relayNonce` text,
	`keyGeneration` integer,
	`lineage` text,
	`extra` text
);
--> statement-breakpoint
CREATE TABLE `heldPhotos` (
	`replacedId` text NOT NULL,
	`photoId` text NOT NULL,
	`localPath` text,
	`width` integer,
	`height` integer,
	PRIMARY KEY(`replacedId`, `photoId`),
	FOREIGN KEY (`replacedId`) REFERENCES `replacedVersions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `links` (
	`trackerId` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`revision` text,
	`pulled` text,
	`written` text,
	`state` text NOT NULL,
	FOREIGN KEY (`trackerId`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`trackerId` text NOT NULL,
	`trackerName` text NOT NULL,
	`people` text NOT NULL,
	`createdAt` integer NOT NULL,
	`unsentCount` integer NOT NULL,
	`unsent` text
);
--> statement-breakpoint
CREATE TABLE `replacedVersions` (
	`id` text PRIMARY KEY NOT NULL,
	`trackerId` text NOT NULL,
	`kind` text NOT NULL,
	`recordId` text NOT NULL,
	`content` text NOT NULL,
	`editedAt` integer NOT NULL,
	`authorDeviceId` text NOT NULL,
	`replacedAt` integer NOT NULL,
	FOREIGN KEY (`trackerId`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `setAside` (
	`trackerId` text NOT NULL,
	`kind` text NOT NULL,
	`recordId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`trackerId`, `kind`, `recordId`),
	FOREIGN KEY (`trackerId`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `unreadRecords` (
	`trackerId` text NOT NULL,
	`kind` text NOT NULL,
	`recordId` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`trackerId`, `kind`, `recordId`),
	FOREIGN KEY (`trackerId`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade
);
