import {
  challengeValue,
  findChallenge,
  isWithin,
  METRIC_RECORD_TYPES,
  type Challenge,
} from '@midfoot/shared';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, ne, sql } from 'drizzle-orm';
import { UserDatabase, type WriteScope } from '../database/user-database';
import { changesOf, type RecordChange } from '../records/record-change';
import { RecordStore } from '../records/record-store';
import { challengeEntries as entries } from './tables';

const COUNTED_TYPES: string[] = Object.values(METRIC_RECORD_TYPES);

const touches = (changes: readonly RecordChange[], { metric, startDate, endDate }: Challenge) =>
  changesOf(changes, METRIC_RECORD_TYPES[metric])
    .flatMap(({ before, after }) => [before, after])
    .some((record) => record && isWithin(record.date, startDate, endDate));

/** A lifter's entries, kept in step with their records in the transaction that changes them. */
@Injectable()
export class ChallengeEntries implements OnModuleInit {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly records: RecordStore,
  ) {}

  onModuleInit(): void {
    this.records.onChange(async (scope, changes) => {
      if (changes.some(({ type }) => type === 'profile')) await this.rename(scope);
      if (changes.some(({ type }) => COUNTED_TYPES.includes(type)))
        await this.recount(scope, changes);
    });
  }

  join(userId: string, challenge: Challenge): Promise<void> {
    return this.database.write(userId, (scope) => this.enter(scope, [challenge]));
  }

  async leave(userId: string, { id }: Challenge): Promise<void> {
    await this.database.write(userId, ({ tx }) =>
      tx.delete(entries).where(and(eq(entries.userId, userId), eq(entries.challengeId, id))),
    );
  }

  private async displayName(scope: WriteScope) {
    return (await this.records.profile(scope))?.displayName ?? 'Lifter';
  }

  private async rename(scope: WriteScope) {
    const displayName = await this.displayName(scope);
    await scope.tx
      .update(entries)
      .set({ displayName })
      .where(and(eq(entries.userId, scope.userId), ne(entries.displayName, displayName)));
  }

  private async recount(scope: WriteScope, changes: readonly RecordChange[]) {
    const joined = await scope.tx.select().from(entries).where(eq(entries.userId, scope.userId));
    const affected = joined
      .flatMap(({ challengeId }) => findChallenge(challengeId) ?? [])
      .filter((challenge) => touches(changes, challenge));
    if (affected.length) await this.enter(scope, affected);
  }

  private async enter(scope: WriteScope, challenges: readonly Challenge[]) {
    const displayName = await this.displayName(scope);
    const rows = [];
    for (const challenge of challenges) {
      const type = METRIC_RECORD_TYPES[challenge.metric];
      const logs = await this.records.list(scope, type, {
        from: challenge.startDate,
        to: challenge.endDate,
      });
      const value = challengeValue(challenge, { [type]: logs });
      rows.push({ userId: scope.userId, challengeId: challenge.id, displayName, value });
    }
    await scope.tx
      .insert(entries)
      .values(rows)
      .onConflictDoUpdate({
        target: [entries.userId, entries.challengeId],
        set: { value: sql`excluded.value` },
      });
  }
}
