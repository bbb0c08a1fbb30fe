UPDATE `entries` SET `staysJson` = true WHERE `syncedVersion` > 0 OR `trackerId` IN (SELECT `trackerId` FROM `links`);--> statement-breakpoint
UPDATE `timers` SET `staysJson` = true WHERE `syncedVersion` > 0 OR `trackerId` IN (SELECT `trackerId` FROM `links`);
