DROP INDEX `feeds_by_start`;--> statement-breakpoint
CREATE INDEX `feeds_by_start` ON `feeds` (`babyId`,`startAt`,`endAt`,`ongoing`,`source`,`suckedMl`,`avgFlowMlMin`,`liquidTempC`,`score`);--> statement-breakpoint
DROP INDEX `sleeps_by_start`;--> statement-breakpoint
CREATE INDEX `sleeps_by_start` ON `sleeps` (`babyId`,`startAt`,`endAt`,`score`);