import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { PushService } from './push.service';
import { RecordCascades } from './record-cascades';
import { RecordStore } from './record-store';
import { RecordsController } from './records.controller';

@Module({
  imports: [MediaModule],
  controllers: [RecordsController],
  providers: [RecordStore, RecordCascades, PushService],
  exports: [RecordStore],
})
export class RecordsModule {}
