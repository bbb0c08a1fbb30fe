CREATE TABLE `offeredEntries` (
	`noticeId` text NOT NULL,
	`photos` text NOT NULL,
	`entry` text NOT NULL,
	FOREIGN KEY (`noticeId`) REFERENCES `notices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `offered_by_notice` ON `offeredEntries` (`noticeId`);--> statement-breakpoint
ALTER TABLE `notices` ADD `offeredCount` integer DEFAULT 0 NOT NULL;