// Checks and advice that several lifts share.
import type { Corrective } from '@midfoot/shared';
import { elbowAngleAtTop, handHeightGap } from '../readings/arms';
import { loweringTime, rangeShortfall } from '../readings/bar';
import { ANY_VIEW, SQUARE_ON, type Check, type Gear } from './rubric';

export const drill = (name: string, sets: number, reps: string, reason: string): Corrective => ({
  name,
  sets,
  reps,
  reason,
});

export const BELT: Gear = {
  item: 'Lifting belt',
  reason: 'Gives you something to brace against on heavy sets. It does not replace the brace.',
  needsLoad: true,
};

export const NEEDS_TWO_REPS = {
  finding: 'There were not two clear reps to compare.',
  howToFilm: 'Film a set of two reps or more, with your whole body in the picture.',
};

export const control = (joints: Check['joints'], correctives: Corrective[]): Check => ({
  id: 'control',
  title: 'Control on the way down',
  views: ANY_VIEW,
  joints,
  figure: 'Time taken to lower',
  unit: 's',
  read: loweringTime,
  limit: 0.55,
  major: 0.25,
  weight: 12,
  unseen: {
    finding: 'The clip does not show the weight coming all the way down.',
    howToFilm: 'Start filming before the first rep, and stop once the weight is down.',
  },
  good: 'You lowered under control.',
  fault: 'You dropped rather than lowered',
  why: 'A free fall gives up your position just where the lift is hardest.',
  fix: {
    beginner: 'Count two seconds on the way down.',
    intermediate: 'Lower only as fast as you could stop.',
    advanced: 'Keep tension through the eccentric, and save the speed for the way up.',
  },
  cue: 'Own the way down',
  correctives,
  risk: {
    level: 'moderate',
    concern: 'Catching a falling weight loads the joints sharply at the end of their range.',
  },
});

export const consistency = (joints: Check['joints'], correctives: Corrective[]): Check => ({
  id: 'consistency',
  title: 'Every rep alike',
  views: ANY_VIEW,
  joints,
  figure: 'Range lost against your fuller reps',
  unit: '%',
  read: rangeShortfall,
  limit: 15,
  major: 40,
  weight: 15,
  unseen: NEEDS_TWO_REPS,
  good: 'Your reps covered the same range.',
  fault: 'You cut the range short',
  why: 'Reps that shrink hide fatigue, and make one set hard to compare with the next.',
  fix: {
    beginner: 'Take a breath between reps, and make each one a copy of the first.',
    intermediate: 'End the set when you can no longer match the first rep.',
    advanced: 'Treat each rep as a single, and count lost range as failure.',
  },
  cue: 'Make every rep look like the first',
  correctives,
});

export const evenHands = (title: string, correctives: Corrective[]): Check => ({
  id: 'even',
  title,
  views: SQUARE_ON,
  joints: ['wrist'],
  figure: 'One hand above the other',
  unit: 'cm',
  read: handHeightGap,
  limit: 7,
  major: 15,
  weight: 28,
  good: 'Both hands rose together.',
  fault: 'One hand trailed the other',
  why: 'The stronger side takes over, and the gap grows with the weight.',
  fix: {
    beginner: 'Check that your hands are evenly spaced, and move at the pace of your weaker side.',
    intermediate: 'Add one-sided work, starting each set with the weaker side.',
    advanced: 'Cap your working sets at the load where the bar stays level.',
  },
  cue: 'Both hands move as one',
  correctives,
  risk: { level: 'moderate', concern: 'A tilted weight twists the trunk and loads one side more.' },
});

export const elbowLockout = (correctives: Corrective[]): Check => ({
  id: 'lockout',
  title: 'Lockout',
  views: ANY_VIEW,
  joints: ['shoulder', 'elbow', 'wrist'],
  figure: 'Elbow angle at the top',
  unit: '°',
  read: elbowAngleAtTop,
  limit: 150,
  major: 122,
  weight: 28,
  good: 'You finished with straight arms.',
  fault: 'Your elbows stayed bent at the top',
  why: 'The last part of the press is where the triceps work hardest, and where the weight is steadiest.',
  fix: {
    beginner: 'Press until your arms are straight, and hold that for a moment.',
    intermediate: 'Finish each rep before you start the next, even if it costs a rep.',
    advanced: 'Hold each lockout as if waiting for the call, and add top-end triceps work.',
  },
  cue: 'Press all the way to straight arms',
  correctives,
});
