import {
  analysisRetrySchema,
  idSchema,
  newAnalysisSchema,
  type LiftType,
  type NewAnalysis,
} from '@midfoot/shared';
import { Body, Controller, Delete, Get, HttpCode, Inject, Param, Post } from '@nestjs/common';
import { UserId } from '../http/access';
import { valid } from '../http/valid';
import { AnalysesService } from './analyses.service';

@Controller('analyses')
export class AnalysesController {
  constructor(@Inject(AnalysesService) private readonly analyses: AnalysesService) {}

  @Post()
  create(@UserId() userId: string, @Body(valid(newAnalysisSchema)) request: NewAnalysis) {
    return this.analyses.create(userId, request);
  }

  @Get(':id')
  read(@UserId() userId: string, @Param('id', valid(idSchema)) id: string) {
    return this.analyses.read(userId, id);
  }

  @Post(':id/retry')
  @HttpCode(200)
  retry(
    @UserId() userId: string,
    @Param('id', valid(idSchema)) id: string,
    @Body(valid(analysisRetrySchema)) { liftType }: { liftType?: LiftType },
  ) {
    return this.analyses.retry(userId, id, liftType);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@UserId() userId: string, @Param('id', valid(idSchema)) id: string) {
    return this.analyses.remove(userId, id);
  }
}
