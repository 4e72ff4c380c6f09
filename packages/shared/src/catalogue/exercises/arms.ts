import { family } from '../exercise';

export const ARMS = [
  ...family(['biceps'], {
    barbell: {
      'Barbell Curl': ['Standing Barbell Curl'],
      'EZ-Bar Curl': [],
      'Preacher Curl': ['EZ-Bar Preacher Curl'],
      'Reverse Curl': ['EZ-Bar Reverse Curl'],
      'Barbell Spider Curl': ['EZ-Bar Spider Curl'],
      'Drag Curl': [],
      'Biceps Curl 21s': [],
    },
    dumbbell: {
      'Dumbbell Curl': ['Standing Dumbbell Curl', 'Alternating Dumbbell Curl'],
      'Hammer Curl': [],
      'Cross-Body Hammer Curl': ['Pinwheel Curl'],
      'Incline Dumbbell Curl': ['Incline Curl', 'Seated Incline Curl'],
      'Dumbbell Preacher Curl': [],
      'Concentration Curl': [],
      'Spider Curl': [],
      'Dumbbell Reverse Curl': [],
      'Zottman Curl': [],
      'Seated Dumbbell Curl': [],
      'Incline Hammer Curl': [],
      'Reverse Concentration Curl': [],
    },
    cable: {
      'Cable Curl': [],
      'Cable Hammer Curl': ['Rope Curl', 'Rope Hammer Curl'],
      'Single-Arm Cable Curl': [],
      'Incline Cable Curl': [],
      'Bayesian Curl': ['Behind-the-Back Cable Curl'],
      'Cable Reverse Curl': [],
      'Overhead Cable Curl': [],
      'Cable Preacher Curl': [],
    },
    machine: { 'Machine Curl': ['Seated Machine Curl'], 'Machine Preacher Curl': [] },
    kettlebell: { 'Kettlebell Curl': [] },
    other: { 'Plate Curl': [] },
    band: { 'Band Curl': [], 'Band Hammer Curl': [], 'Band Reverse Curl': [] },
  }),
  ...family(['triceps'], {
    barbell: {
      'Skull Crusher': ['EZ-Bar Skull Crusher', 'Lying Triceps Extension'],
      'Barbell Triceps Extension': [],
      'JM Press': [],
    },
    dumbbell: {
      'Dumbbell Skull Crusher': ['Lying Dumbbell Triceps Extension'],
      'Dumbbell Triceps Extension': ['Dumbbell Overhead Triceps Extension'],
      'Single-Arm Dumbbell Triceps Extension': [],
      'Triceps Kickback': [],
      'Seated Triceps Press': [],
    },
    cable: {
      'Triceps Pushdown': [
        'Pushdown',
        'Straight-Bar Triceps Pushdown',
        'V-Bar Pushdown',
        'V-Bar Triceps Pushdown',
        'Straight-Bar Pushdown',
        'Triceps Pulldown',
      ],
      'Rope Pushdown': ['Rope Triceps Pushdown'],
      'Single-Arm Pushdown': ['Single-Arm Triceps Pushdown'],
      'Cable Triceps Extension': [],
      'Overhead Cable Triceps Extension': [
        'Overhead Cable Extension',
        'Overhead Rope Triceps Extension',
      ],
      'Cable Triceps Kickback': [],
      'Reverse-Grip Pushdown': ['Reverse-Grip Triceps Pushdown'],
      'Single-Arm Cable Triceps Extension': [],
    },
    machine: { 'Machine Triceps Extension': [], 'Machine Dip': ['Seated Dip'] },
    bodyweight: {
      Dip: ['Triceps Dip', 'Parallel Bar Dip', 'Parallel Bar Triceps Dip'],
      'Bench Dip': [],
      'Floor Dip': ['Floor Triceps Dip'],
      'Close-Grip Push-Up': ['Diamond Push-Up'],
    },
    other: {
      'Weighted Dip': ['Weighted Triceps Dip'],
      'Triceps Extension': [],
      'Overhead Triceps Extension': [],
    },
  }),
  ...family(
    ['triceps'],
    { machine: { 'Assisted Dip': ['Assisted Triceps Dip'] } },
    { loadKind: 'assisted' },
  ),
  ...family(['triceps'], { other: { 'Ring Dip': [] } }, { loadKind: 'bodyweight' }),
  // Forearms are not among the muscle groups.
  ...family([], {
    barbell: {
      'Barbell Wrist Curl': [],
      'Barbell Reverse Wrist Curl': ['Seated Barbell Wrist Extension'],
      'Behind-the-Back Wrist Curl': ['Behind-the-Back Biceps Wrist Curl'],
    },
    other: { 'Wrist Roller': [] },
    dumbbell: {
      'Dumbbell Wrist Curl': ['Seated Palms-Up Wrist Curl'],
      'Dumbbell Reverse Wrist Curl': [],
    },
  }),
];
