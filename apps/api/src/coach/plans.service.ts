import {
  CATALOGUE,
  localDay,
  muscleWeek,
  shiftDay,
  type PlanPreview,
  type PlanRequest,
} from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { checkedPlan, lifterOf, type PlanBrief } from '../ai';
import { UserDatabase, type ReadScope } from '../database/user-database';
import { RecordStore } from '../records/record-store';
import { CoachLine } from './coach-line';
import { recentLifts, recurringFaults } from './training-history';

const DAYS_OF_WORKOUTS = 28;
const DAYS_OF_FORM_CHECKS = 120;

@Injectable()
export class PlansService {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly records: RecordStore,
    @Inject(CoachLine) private readonly coach: CoachLine,
  ) {}

  async generate(userId: string, request: PlanRequest): Promise<PlanPreview> {
    const brief = await this.database.read(userId, (scope) => this.briefFor(scope, request));
    const draft = await this.coach.ask(userId, (ai, signal) => checkedPlan(ai, brief, signal));
    return { goal: request.goal, daysPerWeek: request.daysPerWeek, ...draft };
  }

  private async briefFor(scope: ReadScope, request: PlanRequest): Promise<PlanBrief> {
    const { goal, daysPerWeek, date: today = localDay(Date.now()) } = request;
    const last = (days: number) => ({ from: shiftDay(today, 1 - days), to: today });
    const workouts = await this.records.list(scope, 'workout', last(DAYS_OF_WORKOUTS));
    const analyses = await this.records.list(scope, 'formAnalysis', last(DAYS_OF_FORM_CHECKS));
    const custom = await this.records.list(scope, 'customExercise');
    const equipment = new Set(request.equipment).add('bodyweight');
    return {
      lifter: lifterOf(await this.records.profile(scope)),
      goal,
      daysPerWeek,
      exercises: CATALOGUE.filter((exercise) => equipment.has(exercise.equipment)),
      recentLifts: recentLifts(workouts),
      // With nothing logged, no group has been passed over for another.
      neglectedGroups: (workouts.length ? muscleWeek(workouts, today, custom) : [])
        .filter(({ status }) => status === 'neglected')
        .map(({ group }) => group),
      recurringFaults: recurringFaults(analyses),
    };
  }
}
