import type { LiftType } from '@midfoot/shared';
import { bench } from './bench';
import { consistency } from './common';
import { deadlift } from './deadlift';
import { ohp } from './ohp';
import { row } from './row';
import type { Rubric } from './rubric';
import { squat } from './squat';

const other: Rubric = {
  checks: [consistency(['shoulder', 'wrist', 'hip'], [])],
  cues: [
    'Brace before each rep',
    'Lower under control',
    'Use the fullest range that you can control',
  ],
  notAssessed: ['technique for this lift', 'back position', 'bracing'],
};

export const RUBRICS: Record<LiftType, Rubric> = { squat, bench, deadlift, ohp, row, other };
