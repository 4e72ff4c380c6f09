import { RECORD_TYPES, SYNC_LIMITS, type RecordType } from '@midfoot/shared';
import {
  Body,
  Controller,
  Get,
  Inject,
  Param,
  Put,
  Query,
  type PipeTransform,
} from '@nestjs/common';
import { z } from 'zod';
import { UserDatabase } from '../database/user-database';
import { UserId } from '../http/access';
import { notFound } from '../http/api-error';
import { valid } from '../http/valid';
import { pull } from './pull';
import { PushService } from './push.service';

const recordTypeSchema = z.enum(RECORD_TYPES, 'Unknown record type.');

const knownType: PipeTransform = {
  transform(name: unknown) {
    const { data } = recordTypeSchema.safeParse(name);
    if (!data) throw notFound('record type');
    return data;
  },
};

const pullSchema = z.object({
  cursor: z.coerce.number().int().nonnegative().default(0),
  types: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(recordTypeSchema))
    .optional(),
});
type Pull = z.infer<typeof pullSchema>;

const { recordsPerPush } = SYNC_LIMITS;
const pushSchema = z.object({
  records: z.array(z.unknown()).max(recordsPerPush, `Send at most ${recordsPerPush} at a time.`),
});
type Push = z.infer<typeof pushSchema>;

@Controller('records')
export class RecordsController {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(PushService) private readonly pushes: PushService,
  ) {}

  @Get()
  pullAll(@UserId() userId: string, @Query(valid(pullSchema)) { cursor, types }: Pull) {
    return this.database.read(userId, (scope) => pull(scope, cursor, types));
  }

  @Get(':type')
  async pullType(
    @UserId() userId: string,
    @Param('type', knownType) type: RecordType,
    @Query(valid(pullSchema)) { cursor }: Pull,
  ) {
    const page = await this.pullAll(userId, { cursor, types: [type] });
    return { ...page, records: page.records.map(({ recordType, ...record }) => record) };
  }

  @Put()
  pushAll(@UserId() userId: string, @Body(valid(pushSchema)) { records }: Push) {
    return this.pushes.push(userId, records);
  }

  @Put(':type')
  pushType(
    @UserId() userId: string,
    @Param('type', knownType) type: RecordType,
    @Body(valid(pushSchema)) { records }: Push,
  ) {
    return this.pushes.push(userId, records, type);
  }
}
