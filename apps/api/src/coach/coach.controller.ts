import {
  idSchema,
  newChatMessageSchema,
  newComparisonSchema,
  planRequestSchema,
  recordPairSchema,
  type NewChatMessage,
  type NewComparison,
  type PlanRequest,
  type RecordPair,
} from '@midfoot/shared';
import { Body, Controller, HttpCode, Inject, Param, Post } from '@nestjs/common';
import { UserId } from '../http/access';
import { valid } from '../http/valid';
import { ChatService } from './chat.service';
import { PairsService } from './pairs.service';
import { PlansService } from './plans.service';

@Controller()
export class CoachController {
  constructor(
    @Inject(ChatService) private readonly chat: ChatService,
    @Inject(PairsService) private readonly pairs: PairsService,
    @Inject(PlansService) private readonly plans: PlansService,
  ) {}

  @Post('analyses/:id/messages')
  sendMessage(
    @UserId() userId: string,
    @Param('id', valid(idSchema)) analysisId: string,
    @Body(valid(newChatMessageSchema)) message: NewChatMessage,
  ) {
    return this.chat.send(userId, analysisId, message);
  }

  @Post('comparisons')
  compare(@UserId() userId: string, @Body(valid(newComparisonSchema)) request: NewComparison) {
    return this.pairs.compare(userId, request);
  }

  @Post('photo-feedback')
  @HttpCode(200)
  photoFeedback(@UserId() userId: string, @Body(valid(recordPairSchema)) pair: RecordPair) {
    return this.pairs.photoFeedback(userId, pair);
  }

  @Post('plans/generate')
  @HttpCode(200)
  generatePlan(@UserId() userId: string, @Body(valid(planRequestSchema)) request: PlanRequest) {
    return this.plans.generate(userId, request);
  }
}
