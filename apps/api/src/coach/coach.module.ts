import { Module } from '@nestjs/common';
import { AiAllowance } from '../ai-usage/ai-allowance';
import { MediaModule } from '../media/media.module';
import { RecordsModule } from '../records/records.module';
import { ChatService } from './chat.service';
import { CoachLine } from './coach-line';
import { CoachController } from './coach.controller';
import { PairBriefs } from './pair-briefs';
import { PairsService } from './pairs.service';
import { PlansService } from './plans.service';

@Module({
  imports: [MediaModule, RecordsModule],
  controllers: [CoachController],
  providers: [AiAllowance, CoachLine, ChatService, PairBriefs, PairsService, PlansService],
})
export class CoachModule {}
