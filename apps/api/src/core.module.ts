import { Inject, Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { AI_CLIENT, type AiClient } from './ai';
import { openDatabase, SYSTEM_DATABASE, type SystemDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { UserDatabase } from './database/user-database';
import { JobQueue } from './jobs/job-queue';
import { createLog, LOG } from './log';
import { SETTINGS, type Settings } from './settings';

/** What an entry point hands to the API or the worker. */
export interface ServerParts {
  settings: Settings;
  ai: AiClient;
}

async function migratedDatabase(settings: Settings): Promise<SystemDatabase> {
  const db = openDatabase(settings);
  await migrateDatabase(db);
  return db;
}

/** What every module may inject without importing it. */
@Module({})
export class CoreModule implements OnApplicationShutdown {
  static of({ settings, ai }: ServerParts): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: AI_CLIENT, useValue: ai },
      { provide: LOG, useValue: createLog(settings.logLevel) },
      { provide: SYSTEM_DATABASE, useFactory: () => migratedDatabase(settings) },
      UserDatabase,
      JobQueue,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }

  constructor(@Inject(SYSTEM_DATABASE) private readonly db: SystemDatabase) {}

  onApplicationShutdown(): Promise<void> {
    return this.db.$client.end();
  }
}
