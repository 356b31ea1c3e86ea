CREATE TABLE `meta_fields` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`label` text NOT NULL,
	`value` text NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `meta_fields_session` ON `meta_fields` (`session_id`);--> statement-breakpoint
CREATE TABLE `milestones` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`kind` text NOT NULL,
	`due_at` integer,
	`state` text NOT NULL,
	`notification_id` text,
	`announced_due_at` integer,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `milestones_session` ON `milestones` (`session_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`paper_code` text,
	`room` text,
	`candidate_group` text,
	`base_duration_sec` integer NOT NULL,
	`extra_mode` text NOT NULL,
	`extra_custom_min` integer NOT NULL,
	`status` text NOT NULL,
	`started_at` integer,
	`paused_at` integer,
	`paused_total_ms` integer NOT NULL,
	`finished_at` integer,
	`alert_30` integer NOT NULL,
	`alert_5` integer NOT NULL,
	`alert_end` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme` text NOT NULL,
	`voice_id` text,
	`speech_rate` real NOT NULL,
	`speech_volume` real NOT NULL,
	`speak_enabled` integer NOT NULL,
	`sound_enabled` integer NOT NULL,
	`keep_awake` integer NOT NULL,
	`phrase_30` text NOT NULL,
	`phrase_5` text NOT NULL,
	`phrase_end` text NOT NULL
);
