import { Controller, Delete, Get, HttpCode, Inject, Param, Post, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { UserDatabase } from '../database/user-database';
import { UserId } from '../http/access';
import { MediaLibrary } from './media-library';
import { requestedRange, sendMedia } from './send-media';
import { UploadsService } from './uploads.service';

@Controller('media')
export class MediaController {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(MediaLibrary) private readonly library: MediaLibrary,
    @Inject(UploadsService) private readonly uploads: UploadsService,
  ) {}

  @Post()
  upload(@UserId() userId: string, @Req() request: Request) {
    return this.uploads.receive(userId, request);
  }

  @Get(':path')
  async download(@UserId() userId: string, @Param('path') path: string, @Res() response: Response) {
    const file = await this.library.fileOf(userId, path);
    const range = requestedRange(response.req, file);
    await sendMedia(response, file, await this.library.open(file, range), range);
  }

  @Delete(':path')
  @HttpCode(204)
  remove(@UserId() userId: string, @Param('path') path: string) {
    return this.database.write(userId, async (scope) => {
      await this.library.get(scope, path);
      await this.library.discard(scope, [path]);
    });
  }
}
