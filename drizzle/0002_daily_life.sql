ALTER TABLE `entries` ADD `pauses` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `plannedFor` integer;--> statement-breakpoint
ALTER TABLE `fields` ADD `optionLooks` text;--> statement-breakpoint
ALTER TABLE `fields` ADD `defaultValue` text;--> statement-breakpoint
ALTER TABLE `fields` ADD `money` integer;--> statement-breakpoint
ALTER TABLE `trackers` ADD `goals` text;--> statement-breakpoint
ALTER TABLE `trackers` ADD `details` text;--> statement-breakpoint
ALTER TABLE `trackers` ADD `homeFigure` text;--> statement-breakpoint
ALTER TABLE `replacedVersions` ADD `author` text;--> statement-breakpoint
ALTER TABLE `replacedVersions` ADD `isConflict` integer DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX `versions_by_record` ON `replacedVersions` (`trackerId`,`recordId`);--> statement-breakpoint
CREATE INDEX `versions_by_age` ON `replacedVersions` (`isConflict`,`replacedAt`);--> statement-breakpoint
CREATE INDEX `held_photos_to_fetch` ON `heldPhotos` (`photoId`) WHERE localPath is null;