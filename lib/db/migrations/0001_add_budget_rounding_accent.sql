ALTER TABLE `sessions` ADD `budget` text;--> statement-breakpoint
ALTER TABLE `sessions` ADD `rounds_to_cents` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `accent` text;