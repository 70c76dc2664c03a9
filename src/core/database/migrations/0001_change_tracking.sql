CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`pull_cursor` integer DEFAULT 0 NOT NULL,
	`is_applying_pull` integer DEFAULT false NOT NULL,
	`is_pull_incomplete` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
DROP TABLE `pending_changes`;--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`record_id` text NOT NULL,
	`operation` text NOT NULL,
	`field` text
);
--> statement-breakpoint
CREATE INDEX `pending_changes_entity` ON `pending_changes` (`entity`,`entity_id`);--> statement-breakpoint
CREATE INDEX `pending_changes_record` ON `pending_changes` (`record_id`,`field`);