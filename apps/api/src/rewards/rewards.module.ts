import { Module } from '@nestjs/common';
import { RecordsModule } from '../records/records.module';
import { RewardsService } from './rewards.service';

@Module({ imports: [RecordsModule], providers: [RewardsService] })
export class RewardsModule {}
