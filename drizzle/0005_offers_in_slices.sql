ALTER TABLE `notices` ADD `tracker` text;--> statement-breakpoint
ALTER TABLE `notices` ADD `work` text;--> statement-breakpoint
ALTER TABLE `offeredEntries` ADD `isUnsent` integer DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE `offeredEntries` SET `isUnsent` = true WHERE (`noticeId`, json(`entry`)) IN (SELECT `notices`.`id`, json(`value`) FROM `notices`, json_each(`unsent`, '$.entries'));--> statement-breakpoint
UPDATE `notices` SET `tracker` = `unsent` -> 'tracker';--> statement-breakpoint
ALTER TABLE `notices` DROP COLUMN `unsent`;