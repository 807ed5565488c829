CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`date` text NOT NULL,
	`weightKg` real,
	`heightCm` real,
	`headCm` real
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`text` text(10000) NOT NULL,
	`photoIds` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_by_creation` ON `notes` (`babyId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`noteId` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`from` text NOT NULL,
	`to` text NOT NULL,
	`sections` text NOT NULL,
	`earlierGrowth` integer NOT NULL,
	`question` text(280) NOT NULL,
	`fileName` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `babies` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`name` text(60) NOT NULL,
	`birthDate` text NOT NULL,
	`dueDate` text,
	`sex` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invites` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`code` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `memberships` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`userId` text NOT NULL,
	`role` text NOT NULL,
	`displayName` text(60) NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`email` text NOT NULL,
	`displayName` text(60) NOT NULL,
	`disclaimerAcceptedAt` integer,
	`units` text NOT NULL,
	`pushToken` text
);
--> statement-breakpoint
CREATE TABLE `acknowledgements` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`eventId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `acknowledgements_by_event` ON `acknowledgements` (`eventId`);--> statement-breakpoint
CREATE TABLE `alert_events` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`sensorId` text NOT NULL,
	`metric` text NOT NULL,
	`side` text NOT NULL,
	`startAt` integer NOT NULL,
	`endedAt` integer,
	`value` real,
	`extreme` real,
	`limit` real,
	`firings` integer NOT NULL,
	`firedAt` integer NOT NULL,
	`missed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `alert_events_by_start` ON `alert_events` (`babyId`,`startAt`);--> statement-breakpoint
CREATE INDEX `alert_events_by_end` ON `alert_events` (`endedAt`);--> statement-breakpoint
CREATE TABLE `alert_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`metric` text NOT NULL,
	`enabled` integer NOT NULL,
	`low` real,
	`high` real
);
--> statement-breakpoint
CREATE TABLE `sensors` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`kind` text NOT NULL,
	`hardwareId` text NOT NULL,
	`name` text(60) NOT NULL,
	`firmware` text NOT NULL,
	`batteryPct` integer,
	`lastSeenAt` integer,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feeds` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`sensorId` text,
	`startAt` integer NOT NULL,
	`endAt` integer NOT NULL,
	`ongoing` integer NOT NULL,
	`source` text NOT NULL,
	`initialMl` real,
	`suckedMl` real,
	`avgFlowMlMin` real,
	`peakFlowMlMin` real,
	`liquidTempC` real,
	`score` integer
);
--> statement-breakpoint
CREATE INDEX `feeds_by_start` ON `feeds` (`babyId`,`startAt`,`endAt`,`ongoing`,`source`,`suckedMl`,`avgFlowMlMin`,`liquidTempC`,`score`);--> statement-breakpoint
CREATE TABLE `flows` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`sensorId` text NOT NULL,
	`packed` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sleeps` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`babyId` text NOT NULL,
	`sensorId` text,
	`startAt` integer NOT NULL,
	`endAt` integer NOT NULL,
	`ongoing` integer NOT NULL,
	`awakeMin` integer NOT NULL,
	`lightMin` integer NOT NULL,
	`deepMin` integer NOT NULL,
	`remMin` integer NOT NULL,
	`score` integer NOT NULL,
	`stages` text
);
--> statement-breakpoint
CREATE INDEX `sleeps_by_start` ON `sleeps` (`babyId`,`startAt`,`endAt`,`score`);--> statement-breakpoint
CREATE INDEX `sleeps_by_end` ON `sleeps` (`ongoing`,`endAt`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`babyId` text,
	`revision` integer DEFAULT 1 NOT NULL,
	`held` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_by_record` ON `outbox` (`kind`,`id`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`babyId` text,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bottle_spells` (
	`sensorKey` integer NOT NULL,
	`isSession` integer NOT NULL,
	`firstTs` integer NOT NULL,
	`lastTs` integer NOT NULL,
	`feedId` text,
	`loose` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bottle_spells_by_time` ON `bottle_spells` (`sensorKey`,`lastTs`);--> statement-breakpoint
CREATE INDEX `bottle_spells_by_feed` ON `bottle_spells` (`feedId`);--> statement-breakpoint
CREATE TABLE `limit_changes` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`babyId` text NOT NULL,
	`metric` text NOT NULL,
	`since` integer NOT NULL,
	`enabled` integer NOT NULL,
	`low` real,
	`high` real
);
--> statement-breakpoint
CREATE TABLE `packet_runs` (
	`sensorKey` integer NOT NULL,
	`base` integer NOT NULL,
	`firstSeq` integer NOT NULL,
	`lastSeq` integer NOT NULL,
	`origin` integer NOT NULL,
	`shift` integer NOT NULL,
	`lastTs` integer NOT NULL,
	PRIMARY KEY(`sensorKey`, `base`, `firstSeq`)
);
--> statement-breakpoint
CREATE INDEX `packet_runs_by_seq` ON `packet_runs` (`sensorKey`,`lastSeq`);--> statement-breakpoint
CREATE INDEX `packet_runs_by_time` ON `packet_runs` (`sensorKey`,`lastTs`);--> statement-breakpoint
CREATE TABLE `samples` (
	`sensorKey` integer NOT NULL,
	`seq` integer NOT NULL,
	`ts` integer NOT NULL,
	`heartRate` integer,
	`skinTemp` integer,
	`spo2` integer,
	`position` integer,
	`stage` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `samples_by_seq` ON `samples` (`sensorKey`,`seq`);--> statement-breakpoint
CREATE INDEX `samples_by_time` ON `samples` (`sensorKey`,`ts`);--> statement-breakpoint
CREATE TABLE `streams` (
	`sensorKey` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`sensorId` text NOT NULL,
	`babyId` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `streams_sensorId_unique` ON `streams` (`sensorId`);--> statement-breakpoint
CREATE TABLE `stage_days` (
	`babyId` text NOT NULL,
	`startAt` integer NOT NULL,
	`endAt` integer NOT NULL,
	`zone` text NOT NULL,
	`staged` text NOT NULL,
	PRIMARY KEY(`babyId`, `startAt`, `endAt`)
);
--> statement-breakpoint
CREATE TABLE `vital_days` (
	`babyId` text NOT NULL,
	`startAt` integer NOT NULL,
	`endAt` integer NOT NULL,
	`zone` text NOT NULL,
	`totals` text NOT NULL,
	`tracked` text NOT NULL,
	`positions` text NOT NULL,
	`heartRate` text,
	`skinTemp` text,
	`spo2` text,
	PRIMARY KEY(`babyId`, `startAt`, `endAt`)
);
--> statement-breakpoint
CREATE INDEX `vital_days_totals` ON `vital_days` (`babyId`,`startAt`,`endAt`,`totals`,`tracked`);--> statement-breakpoint
CREATE TABLE `vital_months` (
	`babyId` text NOT NULL,
	`startAt` integer NOT NULL,
	`endAt` integer NOT NULL,
	`readings` integer NOT NULL,
	`heartRate` text,
	`skinTemp` text,
	`spo2` text,
	PRIMARY KEY(`babyId`, `startAt`)
);
--> statement-breakpoint
CREATE TABLE `cursors` (
	`babyId` text NOT NULL,
	`kind` text NOT NULL,
	`since` integer NOT NULL,
	`behind` integer NOT NULL,
	`oldest` text,
	PRIMARY KEY(`babyId`, `kind`)
);
--> statement-breakpoint
CREATE TABLE `unsaved_edits` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`babyId` text,
	`kind` text NOT NULL,
	`reason` text NOT NULL,
	`entry` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`babyId` text,
	`ownerId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
