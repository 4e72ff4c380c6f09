import { newReportSchema, type NewReport } from '@midfoot/shared';
import { Body, Controller, Inject, Post } from '@nestjs/common';
import { UserId } from '../http/access';
import { valid } from '../http/valid';
import { ReportsService } from './reports.service';

@Controller('reports')
export class ReportsController {
  constructor(@Inject(ReportsService) private readonly reports: ReportsService) {}

  @Post()
  create(@UserId() userId: string, @Body(valid(newReportSchema)) request: NewReport) {
    return this.reports.create(userId, request);
  }
}
