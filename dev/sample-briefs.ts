import type { AiClient, Lifter, PhotoPair, ScoredLift } from '@midfoot/api/ai';
import { CATALOGUE, compareMeasurements, type MeasuredCheck } from '@midfoot/shared';
import sharp from 'sharp';
import { cameraFor } from './drawn-lifter/camera';
import { skeletonAt } from './drawn-lifter/animation';
import { sceneSvg } from './drawn-lifter/scene';

const lifter: Lifter = {
  level: 'intermediate',
  units: 'lb',
  disciplines: ['Powerlifting'],
  goals: ['Get stronger'],
};

const kneesUnseen: MeasuredCheck = {
  id: 'knees',
  title: 'Knee tracking',
  result: 'not-seen',
  pointsLost: 0,
  faultReps: [],
  finding: 'A side view does not show the gap between the knees.',
  evidence: null,
  howToFilm: 'Film from the front.',
};

function squatScoring(score: number): ScoredLift {
  const depth: MeasuredCheck = {
    ...kneesUnseen,
    id: 'depth',
    title: 'Depth',
    result: score < 75 ? 'major' : 'minor',
    pointsLost: 100 - score,
    faultReps: [1],
    finding: 'The hips stayed above the knees.',
    howToFilm: null,
  };
  const tempo = { liftingSec: 1.2, loweringSec: 1.4, rangeCm: 41, speedMps: 0.34 };
  return {
    liftType: 'squat',
    loadKg: 100,
    score,
    scoreSource: 'measured',
    measurement: {
      view: 'side',
      score,
      reps: [{ startSec: 0.8, turnSec: 2.2, endSec: 3.4, score, ...tempo }],
      checks: [depth, kneesUnseen],
      notAssessed: ['bracing'],
      looksLike: null,
      speedLossPct: null,
    },
    summary: 'A controlled squat that stopped short of depth.',
    observations: [],
    improvements: ['Sit lower.'],
    safetyConcerns: ['None seen.'],
    riskLevel: 'low',
    cues: [{ text: 'Sit down between your heels', checked: false, checkId: 'depth' }],
    correctives: [{ name: 'Goblet Squat', sets: 3, reps: '8', reason: 'Makes depth easy.' }],
    gear: [{ item: 'None needed', reason: 'Nothing seen calls for gear.' }],
  };
}

function drawnSquatAt(atSec: number) {
  const set = { lift: 'squat' } as const;
  return sharp(Buffer.from(sceneSvg(cameraFor(set), skeletonAt(set, atSec))))
    .jpeg()
    .toBuffer();
}

const [standing, squatting] = await Promise.all([drawnSquatAt(0), drawnSquatAt(2)]);
const [before, after] = [squatScoring(88), squatScoring(68)];
const change = compareMeasurements(before.measurement, after.measurement);

const photos: PhotoPair = {
  kind: 'photo',
  lifter,
  before: { picture: standing, pose: 'side', bodyWeightKg: 84 },
  after: { picture: standing, pose: 'side', bodyWeightKg: 82 },
  daysApart: 56,
};

/** A made-up lifter's input for each of the six methods. The pictures are of the drawn lifter. */
export const SAMPLE_BRIEFS: { [Method in keyof AiClient]: Parameters<AiClient[Method]>[0] } = {
  analyzeLift: { lifter, lift: after, keyFrames: [standing, squatting] },
  chat: {
    lifter,
    lift: after,
    earlier: [{ daysBefore: 14, lift: before, change }],
    thread: [],
    question: 'Why 68?',
  },
  comparePair: { kind: 'video', lifter, before, after, daysApart: 14, change },
  photoFeedback: photos,
  generatePlan: {
    lifter,
    goal: 'Build muscle at home',
    daysPerWeek: 3,
    exercises: CATALOGUE.filter(({ equipment }) => ['dumbbell', 'bodyweight'].includes(equipment)),
    recentLifts: [{ name: 'Goblet Squat', weightKg: 30, reps: 10 }],
    neglectedGroups: ['back'],
    recurringFaults: [{ liftType: 'squat', title: 'Depth', correctives: ['Deep Squat Hold'] }],
  },
  voiceover: 'Your squat scored sixty-eight. Sit a little lower on your next set.',
};
