CREATE TABLE `jobs` (
	`key` text PRIMARY KEY NOT NULL,
	`saved_at` integer NOT NULL,
	`events` text
);
--> statement-breakpoint
CREATE INDEX `jobs_saved_at` ON `jobs` (`saved_at`);--> statement-breakpoint
CREATE TABLE `reservations` (
	`id` text PRIMARY KEY NOT NULL,
	`counter` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uses` (
	`counter` text NOT NULL,
	`id` text NOT NULL,
	`taken_at` integer NOT NULL,
	PRIMARY KEY(`counter`, `id`)
);
