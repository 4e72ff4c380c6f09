import { setTimeout as pause } from 'node:timers/promises';
import {
  exerciseForLift,
  type FormAnalysis,
  type LiftType,
  type NewAnalysis,
  type Workout,
} from '@midfoot/shared';
import type { ApiClient } from '../api-client';
import { drawnClip, type DrawnSet } from '../drawn-lifter';
import { chanceFrom } from './chance';

type FilmedSet = DrawnSet & { lift: LiftType };

/** A year in which the squat is put right, from the earliest. */
const FILMED: [sessionsAgo: number, set: FilmedSet][] = [
  [40, { lift: 'squat', faults: { shortRange: 1, hipsFirst: 1 } }],
  [26, { lift: 'squat', faults: { hipsFirst: 1 } }],
  [19, { lift: 'bench', faults: { hipsUp: 1 } }],
  [11, { lift: 'deadlift', faults: { roundedBack: 1 } }],
  [3, { lift: 'deadlift' }],
  [1, { lift: 'squat', faults: { hipsFirst: 1 }, faultReps: [3] }],
];
const REPS = 3;

async function analyse(lifter: ApiClient, request: NewAnalysis): Promise<void> {
  let analysis = await lifter.ok<FormAnalysis>('POST', '/analyses', request);
  while (analysis.status !== 'done') {
    if (analysis.status === 'failed') throw new Error(`A form check failed: ${analysis.error}`);
    await pause(300);
    analysis = await lifter.ok<FormAnalysis>('GET', `/analyses/${request.id}`);
  }
}

/** Has the drawn lifter's clips measured, one at a time. One already sent, or deleted, is skipped. */
export async function seedFormChecks(lifter: ApiClient, workouts: readonly Workout[]) {
  const { records: sent } = await lifter.pull('/records/formAnalysis');
  for (const [sessionsAgo, set] of FILMED) {
    const id = chanceFrom(set.lift).uuid(`form check ${sessionsAgo}`);
    if (sent.some((record) => record.id === id)) continue;

    const { path: videoPath } = await lifter.upload(await drawnClip({ ...set, reps: REPS }));
    const session = workouts
      .filter(({ exercises }) => exercises[0]?.name === exerciseForLift(set.lift)?.name)
      .at(-sessionsAgo);
    const loadKg = session?.exercises[0]?.sets.at(-1)?.weightKg;
    await analyse(lifter, {
      id,
      videoPath,
      liftType: set.lift,
      loadKg,
      reps: REPS,
      date: session?.date,
    });
  }
}
