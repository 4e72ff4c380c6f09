import { family } from '../exercise';

export const ARMS = [
  ...family(['biceps'], {
    barbell: {
      'Barbell Curl': [],
      'EZ-Bar Curl': [],
      'Preacher Curl': ['EZ-Bar Preacher Curl'],
      'Reverse Curl': ['EZ-Bar Reverse Curl'],
    },
    dumbbell: {
      'Dumbbell Curl': ['Standing Dumbbell Curl', 'Alternating Dumbbell Curl'],
      'Hammer Curl': [],
      'Cross-Body Hammer Curl': [],
      'Incline Dumbbell Curl': ['Incline Curl', 'Seated Incline Curl'],
      'Dumbbell Preacher Curl': [],
      'Concentration Curl': [],
      'Spider Curl': [],
      'Dumbbell Reverse Curl': [],
      'Zottman Curl': [],
    },
    cable: {
      'Cable Curl': [],
      'Cable Hammer Curl': ['Rope Curl', 'Rope Hammer Curl'],
      'Single-Arm Cable Curl': [],
      'Incline Cable Curl': [],
      'Bayesian Curl': ['Behind-the-Back Cable Curl'],
      'Cable Reverse Curl': [],
    },
    machine: { 'Machine Curl': ['Seated Machine Curl'], 'Machine Preacher Curl': [] },
    band: { 'Band Curl': [] },
  }),
  ...family(['triceps'], {
    barbell: {
      'Skull Crusher': ['EZ-Bar Skull Crusher', 'Lying Triceps Extension'],
      'Barbell Triceps Extension': [],
    },
    dumbbell: {
      'Dumbbell Skull Crusher': ['Lying Dumbbell Triceps Extension'],
      'Dumbbell Triceps Extension': ['Dumbbell Overhead Triceps Extension'],
      'Single-Arm Dumbbell Triceps Extension': [],
      'Triceps Kickback': [],
    },
    cable: {
      'Triceps Pushdown': [
        'Pushdown',
        'Straight-Bar Triceps Pushdown',
        'V-Bar Pushdown',
        'V-Bar Triceps Pushdown',
      ],
      'Rope Pushdown': ['Rope Triceps Pushdown'],
      'Single-Arm Pushdown': ['Single-Arm Triceps Pushdown'],
      'Cable Triceps Extension': [],
      'Overhead Cable Triceps Extension': [
        'Overhead Cable Extension',
        'Overhead Rope Triceps Extension',
      ],
      'Cable Triceps Kickback': [],
    },
    machine: { 'Machine Triceps Extension': [], 'Machine Dip': ['Seated Dip'] },
    bodyweight: {
      Dip: ['Triceps Dip', 'Parallel Bar Dip', 'Parallel Bar Triceps Dip'],
      'Bench Dip': [],
      'Close-Grip Push-Up': ['Diamond Push-Up'],
    },
    other: { 'Weighted Dip': ['Weighted Triceps Dip'], 'Triceps Extension': [] },
  }),
  ...family(
    ['triceps'],
    { machine: { 'Assisted Dip': ['Assisted Triceps Dip'] } },
    { loadKind: 'assisted' },
  ),
  // Forearms are not among the muscle groups.
  ...family([], {
    barbell: { 'Barbell Wrist Curl': [] },
    dumbbell: { 'Dumbbell Wrist Curl': ['Seated Palms-Up Wrist Curl'] },
  }),
];
