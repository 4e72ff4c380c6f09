import {
  BADGE_CODES,
  BADGE_RULES,
  deriveBadges,
  derivePointEvents,
  inEarningOrder,
  shiftDay,
  totalPoints,
  type FormAnalysis,
  type PointEvent,
  type RewardSources,
} from '@midfoot/shared';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { WriteScope } from '../database/user-database';
import { recordsOn, type RecordChange } from '../records/record-change';
import { RecordStore } from '../records/record-store';
import { reconcile } from './reconcile';
import { rederivePersonalRecords } from './rederive-personal-records';

const sourcesOn = (side: 'before' | 'after', changes: readonly RecordChange[]) =>
  ({
    workouts: recordsOn(side, changes, 'workout'),
    cardio: recordsOn(side, changes, 'cardioEntry'),
    bodyEntries: recordsOn(side, changes, 'bodyEntry'),
    goals: recordsOn(side, changes, 'goal'),
    analyses: recordsOn(side, changes, 'formAnalysis'),
  }) satisfies RewardSources;

function daysSpanned(dated: readonly { date: string }[]) {
  const days = dated.map(({ date }) => date).sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : undefined;
}

/**
 * Keeps the stored PRs, point events, points and badges equal to what the shared rules give for the
 * whole log, while reading only the part of it that a write can affect.
 */
@Injectable()
export class RewardsService implements OnModuleInit {
  constructor(@Inject(RecordStore) private readonly store: RecordStore) {}

  onModuleInit(): void {
    this.store.onChange((scope, changes) => this.follow(scope, changes));
  }

  private async follow(scope: WriteScope, changes: readonly RecordChange[]): Promise<void> {
    const before = sourcesOn('before', changes);
    const after = sourcesOn('after', changes);
    // Body entries earn by the day, so the others on those days matter too.
    const bodyDays = daysSpanned([...before.bodyEntries, ...after.bodyEntries]);
    if (bodyDays) after.bodyEntries = await this.store.list(scope, 'bodyEntry', bodyDays);

    const { stored, derived } = await rederivePersonalRecords(this.store, scope, changes);
    const [oldEvents, newEvents] = [
      derivePointEvents(before, stored),
      derivePointEvents(after, derived),
    ];
    const rewards = [
      ...(await reconcile(scope, 'personalRecord', stored, derived)),
      ...(await reconcile(scope, 'pointEvent', oldEvents, newEvents)),
    ];
    await this.store.apply(scope, rewards);

    const gained = recordsOn('after', rewards, 'pointEvent');
    const lost = recordsOn('before', rewards, 'pointEvent');
    await this.addPoints(scope, totalPoints(gained) - totalPoints(lost));
    if (gained.length || after.analyses.length)
      await this.awardBadges(scope, gained, after.analyses);
  }

  private async addPoints(scope: WriteScope, added: number): Promise<void> {
    if (!added) return;
    const [account] = await scope.tx
      .update(users)
      .set({ points: sql`${users.points} + ${added}` })
      .where(eq(users.id, scope.userId))
      .returning({ points: users.points });
    // A profile keeps its stamp, so that an edit made offline still wins.
    const changes = (await this.store.list(scope, 'profile')).map(
      (before): RecordChange<'profile'> => ({
        type: 'profile',
        id: before.id,
        updatedAt: before.updatedAt,
        before,
        after: { ...before, ...account },
      }),
    );
    await this.store.apply(scope, changes);
  }

  private async awardBadges(scope: WriteScope, gained: PointEvent[], analyses: FormAnalysis[]) {
    const earned = await this.store.list(scope, 'badge');
    if (earned.length === BADGE_CODES.length) return;

    // The count of workouts needs every event. All else is decided within a streak of the new ones.
    const isCounting =
      gained.some(({ source }) => source === 'workout') &&
      !earned.some(({ code }) => code === 'ten-workouts');
    const days = daysSpanned(gained);
    const reach = BADGE_RULES['seven-day-streak'].target;
    const nearby = days && { from: shiftDay(days.from, -reach), to: shiftDay(days.to, reach) };
    const events = nearby
      ? await this.store.list(scope, 'pointEvent', isCounting ? {} : nearby)
      : [];

    const badges = deriveBadges({ pointEvents: events.sort(inEarningOrder), analyses }, earned);
    const fresh = badges.filter((badge) => !earned.includes(badge));
    await this.store.apply(scope, await reconcile(scope, 'badge', [], fresh));
  }
}
