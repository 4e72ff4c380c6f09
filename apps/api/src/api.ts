import 'reflect-metadata';
import { SYNC_LIMITS } from '@midfoot/shared';
import { Module } from '@nestjs/common';
import { DiscoveryModule, NestFactory } from '@nestjs/core';
import { ExpressAdapter, type NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { AccountsModule } from './accounts/accounts.module';
import { AnalysesModule } from './analyses/analyses.module';
import { ChallengesModule } from './challenges/challenges.module';
import { CoachModule } from './coach/coach.module';
import { CoreModule, type ServerParts } from './core.module';
import { DeletionModule } from './deletion/deletion.module';
import { ExportModule } from './export/export.module';
import { HealthModule } from './health/health.module';
import { ErrorFilter } from './http/error.filter';
import { listen, stopListening } from './http/listener';
import { privateHeaders } from './http/private-headers';
import { logRequests } from './http/request-log';
import { listRoutes } from './http/routes';
import { serveWebApp } from './http/web-app';
import { LOG, type Log } from './log';
import { MediaModule } from './media/media.module';
import { RecordsModule } from './records/records.module';
import { ReportsModule } from './reports/reports.module';
import { RewardsModule } from './rewards/rewards.module';

@Module({
  imports: [
    DiscoveryModule,
    AccountsModule,
    AnalysesModule,
    ChallengesModule,
    CoachModule,
    DeletionModule,
    ExportModule,
    HealthModule,
    MediaModule,
    RecordsModule,
    ReportsModule,
    RewardsModule,
  ],
})
class ApiModule {}

/** Migrates the database, then listens. */
export async function startApi(parts: ServerParts) {
  const { settings } = parts;
  const app = await NestFactory.create<NestExpressApplication>(
    { module: ApiModule, imports: [CoreModule.of(parts)] },
    new ExpressAdapter(),
    { logger: false, abortOnError: false, bodyParser: false },
  );
  const log = app.get<Log>(LOG);
  const routes = listRoutes(app);

  app.set('trust proxy', settings.trustedProxies).set('etag', false);
  app.use(logRequests(log), privateHeaders, compression());
  if (settings.corsOrigins.length) {
    const exposedHeaders = ['Content-Disposition', 'Content-Range', 'Retry-After'];
    app.enableCors({ origin: settings.corsOrigins, exposedHeaders, maxAge: 7200 });
  }
  if (settings.webDir)
    app.use(
      serveWebApp(
        settings.webDir,
        routes.map(({ path }) => path),
      ),
    );
  app.useBodyParser('json', { limit: SYNC_LIMITS.requestBytes });
  app.useGlobalFilters(new ErrorFilter(log));

  const port = await listen(app, settings);
  log.info({ host: settings.host, port }, 'The API is listening');
  return { app, port, routes, close: () => stopListening(app) };
}
