CREATE TABLE `course_edits` (
	`id` text PRIMARY KEY NOT NULL,
	`course_id` text NOT NULL,
	`document` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`document` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `offline_copies` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`key` text NOT NULL,
	`revision` integer DEFAULT 1 NOT NULL,
	`mutation` text NOT NULL,
	`description` text NOT NULL,
	`rejection` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_key_unique` ON `outbox` (`key`);--> statement-breakpoint
CREATE TABLE `practice_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`document` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rounds` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`local_date` text NOT NULL,
	`started_at` integer NOT NULL,
	`first_course_id` text NOT NULL,
	`last_course_id` text NOT NULL,
	`summary` text,
	`document` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rounds_status_date_index` ON `rounds` (`status`,`local_date`,`started_at`,`first_course_id`,`last_course_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_cursors` (
	`collection` text PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL
);
