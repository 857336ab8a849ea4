CREATE TABLE `started_recording` (
	`file_path` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`time_zone` text NOT NULL
);
