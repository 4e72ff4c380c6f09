import { Controller, Get, Inject } from '@nestjs/common';
import { SYSTEM_DATABASE, type SystemDatabase } from '../database/database';
import { Open } from '../http/access';
import { ApiError } from '../http/api-error';

@Controller('health')
export class HealthController {
  constructor(@Inject(SYSTEM_DATABASE) private readonly db: SystemDatabase) {}

  @Open()
  @Get()
  async check() {
    try {
      await this.db.$client.query('select 1');
      return { status: 'ok' };
    } catch {
      throw new ApiError(503, 'unavailable', 'The database does not answer.');
    }
  }
}
