CREATE TABLE `attachment` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`uploaded_at` integer,
	`upload_state` text DEFAULT 'pending' NOT NULL,
	`upload_error_code` text,
	`local_path` text
);
--> statement-breakpoint
CREATE INDEX `attachment_owner_id` ON `attachment` (`owner_id`);--> statement-breakpoint
CREATE INDEX `attachment_upload_state` ON `attachment` (`upload_state`);--> statement-breakpoint
CREATE TABLE `calendar_event` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`title` text NOT NULL,
	`type` text DEFAULT 'other' NOT NULL,
	`starts_at` integer NOT NULL,
	`ends_at` integer NOT NULL,
	`time_zone` text NOT NULL,
	`child_ids` text DEFAULT '[]' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`series_id` text,
	`recurrence` text,
	`repeat_until` text,
	`receiving_parent` text,
	`outcome` text,
	`actual_at` integer,
	`responsible_parent` text,
	`incident_id` text,
	`outcome_received_at` integer
);
--> statement-breakpoint
CREATE INDEX `calendar_event_starts_at` ON `calendar_event` (`starts_at`);--> statement-breakpoint
CREATE TABLE `child` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`birth_date` text,
	`notes` text DEFAULT '' NOT NULL,
	`photo_asset_id` text
);
--> statement-breakpoint
CREATE TABLE `contact` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`relation` text DEFAULT 'other' NOT NULL,
	`phone` text,
	`email` text,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `document` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`title` text NOT NULL,
	`child_id` text,
	`attachment_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `key_info` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`label` text NOT NULL,
	`value` text NOT NULL,
	`child_id` text
);
--> statement-breakpoint
CREATE TABLE `category` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`colour` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `incident_revision` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`incident_id` text NOT NULL,
	`snapshot` text NOT NULL,
	`edited_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `incident_revision_incident_id` ON `incident_revision` (`incident_id`);--> statement-breakpoint
CREATE TABLE `incident` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_version` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`occurred_at` integer NOT NULL,
	`time_zone` text NOT NULL,
	`severity` integer NOT NULL,
	`category_id` text NOT NULL,
	`contact_ids` text DEFAULT '[]' NOT NULL,
	`child_ids` text DEFAULT '[]' NOT NULL,
	`location` text,
	`lat` real,
	`lng` real,
	`notes` text DEFAULT '' NOT NULL,
	`source` text DEFAULT 'manual' NOT NULL,
	`status` text DEFAULT 'saved' NOT NULL,
	`first_received_at` integer,
	`received_at` integer,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `incident_occurred_at` ON `incident` (`occurred_at`,`id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence_number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`mutation_id` text NOT NULL,
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`operation` text NOT NULL,
	`fields` text NOT NULL,
	`edited_at` integer NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_mutation_id` ON `outbox` (`mutation_id`);--> statement-breakpoint
CREATE INDEX `outbox_state` ON `outbox` (`state`);--> statement-breakpoint
CREATE INDEX `outbox_entity_id` ON `outbox` (`entity_id`);--> statement-breakpoint
CREATE TABLE `sync_cursor` (
	`sync_epoch` text PRIMARY KEY NOT NULL,
	`sync_version` integer NOT NULL
);
