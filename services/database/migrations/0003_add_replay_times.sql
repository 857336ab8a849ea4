ALTER TABLE `outbox` ADD `applied_at` integer;--> statement-breakpoint
ALTER TABLE `sync_cursor` ADD `latest_applied_at` integer;