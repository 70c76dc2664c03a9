CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`field` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_changes_field` ON `pending_changes` (`entity`,`entity_id`,`field`);--> statement-breakpoint
CREATE TABLE `track_overviews` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`overview` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`id` integer PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`timestamp_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`speed_kmh` real,
	`accuracy_m` real,
	`heading` real,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `track_points_trip_time` ON `track_points` (`trip_id`,`timestamp_ms`);--> statement-breakpoint
CREATE TABLE `driving_events` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`type` text NOT NULL,
	`timestamp_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`severity` integer NOT NULL,
	`duration_ms` integer NOT NULL,
	`start_speed_kmh` real NOT NULL,
	`end_speed_kmh` real NOT NULL,
	`peak_speed_kmh` real NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `driving_events_identity` ON `driving_events` (`trip_id`,`type`,`timestamp_ms`);--> statement-breakpoint
CREATE TABLE `saved_locations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`start_date` text NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`time_zone` text NOT NULL,
	`start_lat` real,
	`start_lng` real,
	`end_lat` real,
	`end_lng` real,
	`start_label` text,
	`end_label` text,
	`distance_m` real DEFAULT 0 NOT NULL,
	`duration_s` integer DEFAULT 0 NOT NULL,
	`max_speed_kmh` real DEFAULT 0 NOT NULL,
	`avg_speed_kmh` real DEFAULT 0 NOT NULL,
	`score` integer,
	`sensitivity` text NOT NULL,
	`speed_cap_kmh` real,
	`note` text DEFAULT '' NOT NULL,
	`protected` integer DEFAULT false NOT NULL,
	`missing_video_reason` text,
	`thumbnail_route` text DEFAULT '[]' NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `trips_start` ON `trips` (`start_date`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `trips_vehicle_start` ON `trips` (`vehicle_id`,`start_date`,`started_at`);--> statement-breakpoint
CREATE INDEX `trips_state` ON `trips` (`state`);--> statement-breakpoint
CREATE TABLE `odometer_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`trip_id` text,
	`source` text NOT NULL,
	`reading_km` real NOT NULL,
	`distance_m` real,
	`recorded_at` integer NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `odometer_entries_trip` ON `odometer_entries` (`trip_id`);--> statement-breakpoint
CREATE INDEX `odometer_entries_vehicle_time` ON `odometer_entries` (`vehicle_id`,`recorded_at`,`id`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`year` integer NOT NULL,
	`plate` text,
	`fuel_type` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `incidents` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`source` text NOT NULL,
	`timestamp_ms` integer NOT NULL,
	`lat` real,
	`lng` real,
	`peak_g` real,
	`protected` integer DEFAULT true NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `incidents_trip` ON `incidents` (`trip_id`);--> statement-breakpoint
CREATE TABLE `video_segments` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`index` integer NOT NULL,
	`started_at` integer NOT NULL,
	`duration_ms` integer DEFAULT 0 NOT NULL,
	`size_bytes` integer DEFAULT 0 NOT NULL,
	`sha256` text,
	`media_type` text NOT NULL,
	`file_status` text NOT NULL,
	`local_uri` text,
	`remote_key` text,
	`state` text DEFAULT 'local' NOT NULL,
	`protected` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `video_segments_trip` ON `video_segments` (`trip_id`,`index`);--> statement-breakpoint
CREATE INDEX `video_segments_local` ON `video_segments` (`started_at`) WHERE local_uri is not null;