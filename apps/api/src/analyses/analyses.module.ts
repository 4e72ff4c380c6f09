import { Module } from '@nestjs/common';
import { AiAllowance } from '../ai-usage/ai-allowance';
import { MediaModule } from '../media/media.module';
import { RecordsModule } from '../records/records.module';
import { AnalysesController } from './analyses.controller';
import { AnalysesService } from './analyses.service';

@Module({
  imports: [MediaModule, RecordsModule],
  controllers: [AnalysesController],
  providers: [AiAllowance, AnalysesService],
})
export class AnalysesModule {}
