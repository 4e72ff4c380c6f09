import { Controller, Get, Inject, Res } from '@nestjs/common';
import type { Response } from 'express';
import { UserId } from '../http/access';
import { AccountArchive } from './account-archive';
import { writeZip } from './write-zip';

@Controller('account/export')
export class ExportController {
  constructor(@Inject(AccountArchive) private readonly archive: AccountArchive) {}

  @Get()
  async download(@UserId() userId: string, @Res() response: Response) {
    response.attachment('midfoot-data.zip');
    await writeZip(this.archive.entries(userId), response).catch((error) => {
      const clientHungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!clientHungUp) throw error;
    });
  }
}
