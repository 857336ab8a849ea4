ALTER TABLE `incident` ADD `occurred_at_precision` text DEFAULT 'minute' NOT NULL;--> statement-breakpoint
ALTER TABLE `incident` ADD `document_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `incident` ADD `stated_date` text;--> statement-breakpoint
UPDATE `incident_revision` SET `snapshot` = json_insert(`snapshot`, '$.occurredAtPrecision', 'minute', '$.documentIds', json('[]'), '$.documentTitles', json('[]'));
