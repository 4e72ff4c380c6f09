import 'reflect-metadata';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AnalysisWorkerModule } from './analyses/worker/analysis-worker.module';
import { ChallengesModule } from './challenges/challenges.module';
import { CoreModule, type ServerParts } from './core.module';
import { HousekeepingModule } from './housekeeping/housekeeping.module';
import { LOG, type Log } from './log';
import { RewardsModule } from './rewards/rewards.module';

/** The modules that take jobs, and those that follow the records which the jobs write. */
@Module({ imports: [AnalysisWorkerModule, ChallengesModule, HousekeepingModule, RewardsModule] })
class WorkerModule {}

/** Migrates the database, then takes jobs. */
export async function startWorker(parts: ServerParts) {
  const app = await NestFactory.createApplicationContext(
    { module: WorkerModule, imports: [CoreModule.of(parts)] },
    { logger: false, abortOnError: false },
  );
  app.get<Log>(LOG).info('The worker is taking jobs');
  return { app, close: () => app.close() };
}
