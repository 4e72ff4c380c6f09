import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { AccountArchive } from './account-archive';
import { ExportController } from './export.controller';

@Module({
  imports: [MediaModule],
  controllers: [ExportController],
  providers: [AccountArchive],
})
export class ExportModule {}
