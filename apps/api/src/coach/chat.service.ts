import { randomUUID } from 'node:crypto';
import {
  compareMeasurements,
  daysBetween,
  inFilmingOrder,
  isSameLift,
  stampAfter,
  type ChatMessage,
  type NewChatMessage,
} from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { v5 as uuidFrom } from 'uuid';
import { lifterOf, withReferral, type ChatBrief } from '../ai';
import { UserDatabase, type ReadScope, type WriteScope } from '../database/user-database';
import { ApiError } from '../http/api-error';
import { RecordStore } from '../records/record-store';
import { CoachLine } from './coach-line';
import { isDone, requireDone } from './done-analyses';

const MESSAGES_REMEMBERED = 20;
const CHECKS_REMEMBERED = 3;

type Question = Pick<ChatMessage, 'id' | 'analysisId' | 'text'>;

const replyId = (question: Question) => uuidFrom(`reply:${question.id}`, uuidFrom.URL);

@Injectable()
export class ChatService {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly records: RecordStore,
    @Inject(CoachLine) private readonly coach: CoachLine,
  ) {}

  /** A question is stored together with its reply, so a failed send leaves nothing in the thread. */
  async send(userId: string, analysisId: string, message: NewChatMessage): Promise<ChatMessage> {
    const question = { id: message.id ?? randomUUID(), analysisId, text: message.text };
    const answered = await this.database.read(userId, (scope) => this.replyTo(scope, question));
    if (answered) return answered;

    const brief = await this.database.read(userId, (scope) => this.briefFor(scope, question));
    const reply = await this.coach.ask(userId, (ai, signal) => ai.chat(brief, signal));
    return this.database.write(
      userId,
      async (scope) =>
        (await this.replyTo(scope, question)) ??
        this.store(scope, question, withReferral(question.text, reply)),
    );
  }

  private async replyTo(scope: ReadScope, question: Question): Promise<ChatMessage | undefined> {
    const stored = await this.records.findAll(scope, 'chatMessage', [
      question.id,
      replyId(question),
    ]);
    const reply = stored.find(({ id }) => id === replyId(question));
    if (!stored.length || reply?.analysisId === question.analysisId) return reply;
    throw new ApiError(409, 'id-taken', 'Another message has that id.');
  }

  private async briefFor(scope: ReadScope, { analysisId, text }: Question): Promise<ChatBrief> {
    const { lift, thread } = await this.conversation(scope, analysisId);
    const sameLift = await this.records.list(scope, 'formAnalysis', {
      where: { liftType: lift.liftType },
      to: lift.date,
    });
    return {
      lifter: lifterOf(await this.records.profile(scope)),
      lift,
      earlier: sameLift
        .filter(isDone)
        .filter((other) => isSameLift(other, lift) && inFilmingOrder(other, lift) < 0)
        .sort((a, b) => inFilmingOrder(b, a))
        .slice(0, CHECKS_REMEMBERED)
        .map((other) => ({
          daysBefore: daysBetween(other.date, lift.date),
          lift: other,
          change: compareMeasurements(other.measurement, lift.measurement),
        })),
      thread: thread.slice(-MESSAGES_REMEMBERED),
      question: text,
    };
  }

  private async store(scope: WriteScope, question: Question, text: string): Promise<ChatMessage> {
    const { thread } = await this.conversation(scope, question.analysisId);
    // Strictly later each time, since `createdAt` is what orders a thread on the phone.
    const askedAt = stampAfter(thread.at(-1)?.createdAt, Date.now());
    await this.records.save(scope, 'chatMessage', {
      ...question,
      role: 'user',
      createdAt: askedAt,
    });
    return this.records.save(scope, 'chatMessage', {
      id: replyId(question),
      analysisId: question.analysisId,
      role: 'coach',
      text,
      createdAt: stampAfter(askedAt, Date.now()),
    });
  }

  private async conversation(scope: ReadScope, analysisId: string) {
    return {
      lift: requireDone(await this.records.find(scope, 'formAnalysis', analysisId)),
      thread: await this.records.list(scope, 'chatMessage', { where: { analysisId } }),
    };
  }
}
