CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`position` integer NOT NULL,
	`expression` text NOT NULL,
	`result` text NOT NULL,
	`note` text,
	`search_note` text,
	`excluded` integer NOT NULL,
	`angle_unit` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `items_session_position` ON `items` (`session_id`,`position`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`search_title` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`saved_at` text,
	`angle_unit` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_single_active` ON `sessions` (`status`) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX `sessions_archive_order` ON `sessions` (`updated_at`,`id`) WHERE saved_at is not null;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme` text,
	`language` text,
	`number_format` text,
	`default_angle` text,
	`precision` text,
	`haptics` text,
	`keypad_mode` text,
	`draft_expression` text DEFAULT '' NOT NULL,
	CONSTRAINT "settings_single_row" CHECK(id = 1)
);
