ALTER TABLE `entries` ADD `staysJson` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `timers` ADD `staysJson` integer DEFAULT false NOT NULL;