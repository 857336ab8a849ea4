CREATE TABLE `incident_draft` (
	`incident_id` text PRIMARY KEY NOT NULL,
	`draft` text NOT NULL,
	`updated_at` integer NOT NULL
);
