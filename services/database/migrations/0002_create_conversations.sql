CREATE TABLE `conversation` (
	`id` text PRIMARY KEY NOT NULL,
	`peer_name` text NOT NULL,
	`peer_email` text NOT NULL,
	`are_own_calls_enabled` integer NOT NULL,
	`are_peer_calls_enabled` integer NOT NULL,
	`is_closed_by_user` integer NOT NULL,
	`is_closed_by_peer` integer NOT NULL,
	`is_read_only` integer NOT NULL,
	`last_read_sequence_number` integer NOT NULL,
	`created_at` integer NOT NULL,
	`synced_sequence_number` integer DEFAULT 0 NOT NULL,
	`synced_chain_hash` text,
	`synced_read_sequence_number` integer DEFAULT 0 NOT NULL,
	`draft_body` text DEFAULT '' NOT NULL,
	`draft_file` text
);
--> statement-breakpoint
CREATE TABLE `message` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`sequence_number` integer NOT NULL,
	`type` text NOT NULL,
	`is_own` integer NOT NULL,
	`sender_name` text NOT NULL,
	`body` text NOT NULL,
	`search_text` text NOT NULL,
	`attachment` text,
	`system_event` text,
	`call_mode` text,
	`call_end_reason` text,
	`call_started_at` integer,
	`call_duration_seconds` integer,
	`sent_at` integer NOT NULL,
	`read_at` integer,
	`is_on_server` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE INDEX `message_sequence_number` ON `message` (`conversation_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `message_sent_at` ON `message` (`conversation_id`,`sent_at`,`sequence_number`);--> statement-breakpoint
CREATE TABLE `pending_message` (
	`queue_index` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`client_message_id` text NOT NULL,
	`conversation_id` text NOT NULL,
	`body` text NOT NULL,
	`file` text,
	`attachment_id` text,
	`error_code` text
);
