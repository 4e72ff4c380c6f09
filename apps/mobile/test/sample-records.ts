import { shiftDay } from '@midfoot/shared';
import { today } from '@/platform/today';

/** Two records, with the ids `a` (today) and `b` (a week ago). */
const pair = (fields) =>
  Object.entries({ a: today(), b: shiftDay(today(), -7) }).map(([id, date]) => ({
    id,
    ...fields(date, `${date}T00:00:00.000Z`),
  }));

const depth = {
  id: 'depth',
  title: 'Depth',
  result: 'minor',
  pointsLost: 12,
  faultReps: [1],
  finding: 'The hips stopped above the knees.',
  evidence: {
    rep: 1,
    atSec: 2,
    joints: ['leftHip'],
    label: 'Thigh',
    value: 15,
    unit: '°',
    target: '0°',
  },
  howToFilm: null,
};

const rep = {
  startSec: 1,
  turnSec: 2,
  endSec: 3,
  score: 88,
  liftingSec: 1,
  loweringSec: 1,
  rangeCm: 50,
  speedMps: 0.5,
};

export const SAMPLE_RECORDS = {
  workout: pair((date, startedAt) => ({
    date,
    startedAt,
    title: 'Legs',
    exercises: [{ name: 'Squat', muscleGroups: ['legs'], sets: [{ weightKg: 100, reps: 5 }] }],
  })),
  cardioEntry: pair((date) => ({ date, type: 'run', durationMin: 25, distanceKm: 5 })),
  bodyEntry: pair((date) => ({ date, weightKg: 80, measurements: [{ site: 'waist', cm: 82 }] })),
  goal: pair(() => ({ text: 'Squat 140', done: false })),
  progressPhoto: pair((takenAt) => ({ takenAt, pose: 'front', path: 'photo.jpg' })),
  report: pair((day, createdAt) => ({
    fromDate: day,
    toDate: day,
    pdfPath: 'book.pdf',
    createdAt,
  })),
  chatMessage: pair((_, createdAt) => ({
    analysisId: 'a',
    role: 'coach',
    text: 'See rep 1.',
    createdAt,
  })),
  plan: pair((_, createdAt) => ({
    createdAt,
    goal: 'Strength',
    daysPerWeek: 1,
    days: [{ label: 'Legs', exercises: [{ name: 'Squat', sets: 3, reps: '5' }] }],
  })),
  formAnalysis: pair((date, createdAt) => ({
    date,
    createdAt,
    liftType: 'squat',
    status: 'done',
    durationSec: 4,
    videoPath: 'clip.mp4',
    playbackPath: 'playback.mp4',
    score: 88,
    scoreSource: 'measured',
    measurement: {
      view: 'side',
      score: 88,
      reps: [rep],
      checks: [depth],
      notAssessed: ['bracing'],
      looksLike: null,
      speedLossPct: null,
    },
    riskLevel: 'low',
    summary: 'A steady set.',
    voiceoverText: 'A steady set.',
    suggestions: ['Sit lower.'],
    observations: [],
    improvements: ['Depth'],
    safetyConcerns: ['None seen.'],
    correctives: [{ name: 'Goblet Squat', sets: 2, reps: '8', reason: 'Depth' }],
    cues: [{ text: 'Sit between your heels', checked: false, checkId: 'depth' }],
    gear: [{ item: 'None needed', reason: 'The load is light.' }],
  })),
};
