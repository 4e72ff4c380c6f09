import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { RecordsModule } from '../records/records.module';
import { ReportPrinter } from './report-printer';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  imports: [MediaModule, RecordsModule],
  controllers: [ReportsController],
  providers: [ReportPrinter, ReportsService],
})
export class ReportsModule {}
