import { daySchema } from '@midfoot/shared';
import { Controller, Delete, Get, HttpCode, Inject, Param, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import { UserId } from '../http/access';
import { valid } from '../http/valid';
import { begunChallenge, liftersDay, runningChallenge } from './challenge-dates';
import { ChallengeEntries } from './challenge-entries';
import { Standings } from './standings';

const listQuerySchema = z.object({ today: daySchema.optional() });

@Controller('challenges')
export class ChallengesController {
  constructor(
    @Inject(ChallengeEntries) private readonly entries: ChallengeEntries,
    @Inject(Standings) private readonly standings: Standings,
  ) {}

  @Get()
  async list(
    @UserId() userId: string,
    @Query(valid(listQuerySchema)) { today }: z.infer<typeof listQuerySchema>,
  ) {
    return { challenges: await this.standings.list(userId, liftersDay(today)) };
  }

  @Get(':id/leaderboard')
  leaderboard(@UserId() userId: string, @Param('id') id: string) {
    return this.standings.leaderboard(userId, begunChallenge(id));
  }

  @Post(':id/join')
  @HttpCode(204)
  join(@UserId() userId: string, @Param('id') id: string) {
    return this.entries.join(userId, runningChallenge(id));
  }

  @Delete(':id/join')
  @HttpCode(204)
  leave(@UserId() userId: string, @Param('id') id: string) {
    return this.entries.leave(userId, begunChallenge(id));
  }
}
