CREATE TABLE `pending_recording` (
	`id` text PRIMARY KEY NOT NULL,
	`file` text NOT NULL,
	`recorded_at` integer NOT NULL,
	`time_zone` text NOT NULL,
	`duration_ms` integer NOT NULL
);
