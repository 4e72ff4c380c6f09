import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { SYSTEM_DATABASE } from '../database/database';
import { SETTINGS } from '../settings';
import { AccountsController } from './accounts.controller';
import { AccountsService } from './accounts.service';
import { AttemptLimits } from './attempt-limits';
import { AUTH, createAuth } from './auth';
import { SessionGuard } from './session.guard';

@Module({
  controllers: [AccountsController],
  providers: [
    { provide: AUTH, inject: [SYSTEM_DATABASE, SETTINGS], useFactory: createAuth },
    { provide: APP_GUARD, useClass: SessionGuard },
    AccountsService,
    AttemptLimits,
  ],
})
export class AccountsModule {}
