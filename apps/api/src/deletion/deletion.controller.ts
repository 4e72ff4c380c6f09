import { Controller, Delete, Inject, Res } from '@nestjs/common';
import type { Response } from 'express';
import { UserId } from '../http/access';
import { DeletionService } from './deletion.service';

@Controller('account')
export class DeletionController {
  constructor(@Inject(DeletionService) private readonly deletion: DeletionService) {}

  @Delete()
  async deleteAccount(@UserId() userId: string, @Res() response: Response) {
    const erased = await this.deletion.deleteAccount(userId);
    response.status(erased ? 200 : 202).json({ erased });
  }
}
