ALTER TABLE `entries` ADD `pauses` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `plannedFor` integer;--> statement-breakpoint
ALTER TABLE `fields` ADD `money` integer;