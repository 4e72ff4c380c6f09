import { Module } from '@nestjs/common';
import { RecordsModule } from '../records/records.module';
import { ChallengeEntries } from './challenge-entries';
import { ChallengesController } from './challenges.controller';
import { Standings } from './standings';

@Module({
  imports: [RecordsModule],
  controllers: [ChallengesController],
  providers: [ChallengeEntries, Standings],
})
export class ChallengesModule {}
