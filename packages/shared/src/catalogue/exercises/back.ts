import { family } from '../exercise';

export const BACK = [
  ...family(
    ['legs', 'back'],
    {
      barbell: {
        Deadlift: ['Conventional Deadlift'],
        'Sumo Deadlift': [],
        'Deficit Deadlift': [],
        'Paused Deadlift': [],
        'Tempo Deadlift': [],
        'Snatch-Grip Deadlift': [],
        'Trap Bar Deadlift': ['Hex Bar Deadlift', 'Hex Deadlift'],
      },
    },
    { liftType: 'deadlift' },
  ),
  ...family(['legs', 'back'], {
    barbell: { 'Rack Pull': [], 'Block Pull': [], 'Good Morning': [] },
    dumbbell: { 'Dumbbell Deadlift': [] },
    kettlebell: { 'Kettlebell Deadlift': [] },
    machine: { 'Smith Machine Deadlift': [], 'Reverse Hyperextension': ['Reverse Hyper'] },
  }),
  ...family(
    ['back'],
    {
      barbell: {
        'Barbell Row': ['Bent-Over Row'],
        'Pendlay Row': [],
        'Underhand Barbell Row': ['Underhand Bent-Over Row'],
      },
    },
    { liftType: 'row' },
  ),
  ...family(['back'], {
    barbell: {
      'T-Bar Row': [],
      'Landmine Row': [],
      'Seal Row': [],
      'Meadows Row': [],
      'Barbell Shrug': [],
    },
    dumbbell: {
      'Dumbbell Row': ['Single-Arm Dumbbell Row', 'Bent-Over Single-Arm Row'],
      'Bent-Over Dumbbell Row': [],
      'Chest-Supported Dumbbell Row': ['Incline Dumbbell Row', 'Chest-Supported Incline Row'],
      'Dumbbell Shrug': [],
      'Renegade Row': [],
    },
    cable: {
      'Lat Pulldown': ['Pulldown', 'Lateral Pulldown'],
      'Wide-Grip Lat Pulldown': ['Wide-Grip Pulldown'],
      'Close-Grip Lat Pulldown': ['Close-Grip Pulldown', 'V-Bar Pulldown', 'V-Bar Lat Pulldown'],
      'Underhand Lat Pulldown': ['Reverse-Grip Lat Pulldown', 'Underhand Pulldown'],
      'Neutral-Grip Lat Pulldown': ['Neutral-Grip Pulldown'],
      'Single-Arm Lat Pulldown': ['Single-Arm Pulldown'],
      'Straight-Arm Pulldown': [
        'Straight-Arm Lat Pulldown',
        'Straight-Arm Pushdown',
        'Rope Straight-Arm Pulldown',
        'Straight Pulldown',
      ],
      'Seated Cable Row': [
        'Cable Row',
        'V-Grip Seated Cable Row',
        'Bar-Grip Seated Cable Row',
        'Close-Grip Seated Cable Row',
      ],
      'Wide-Grip Cable Row': ['Wide-Grip Seated Cable Row', 'Wide-Bar Seated Cable Row'],
      'Single-Arm Cable Row': ['Single-Arm Seated Cable Row'],
      'Cable Pullover': ['Cable Lat Pullover'],
      'Cable Shrug': [],
    },
    machine: {
      'Machine Row': ['Seated Machine Row'],
      'Iso-Lateral Row': ['Hammer Strength Row'],
      'High Row': ['Iso-Lateral High Row'],
      'Low Row': ['Iso-Lateral Low Row'],
      'Chest-Supported T-Bar Row': [],
      'Smith Machine Row': ['Smith Machine Bent-Over Row'],
      'Iso-Lateral Pulldown': ['Iso-Lateral Lat Pulldown'],
      'Vertical Traction': [],
      'Machine Lat Pulldown': [],
      'Machine Pullover': [],
      'Machine Shrug': [],
      'Smith Machine Shrug': [],
      'Machine Back Extension': [],
    },
    'pull-up bar': {
      'Pull-Up': [],
      'Wide-Grip Pull-Up': [],
      'Neutral-Grip Pull-Up': ['Neutral-Grip Chin-Up'],
      'Kipping Pull-Up': [],
      'Chest-to-Bar Pull-Up': ['Chest-to-Bar', 'C2B'],
      'Negative Pull-Up': [],
    },
    bodyweight: { 'Inverted Row': ['Australian Pull-Up'], Superman: [] },
    kettlebell: { 'Kettlebell Row': [], 'Gorilla Row': [] },
    band: { 'Band Row': ['Bent-Over Band Row'], 'Band Lat Pulldown': ['Kneeling Band Pulldown'] },
    other: {
      'Weighted Back Extension': [
        'Weighted Hyperextension',
        'Weighted Back Extension Hyperextension',
      ],
      'Seated Row': [],
      'Chest-Supported Row': [],
      Shrug: [],
    },
  }),
  ...family(
    ['back'],
    {
      other: {
        'Back Extension': ['Hyperextension', 'Back Extension Hyperextension'],
        'Ring Row': [],
        'Ring Pull-Up': [],
        'Rope Climb': [],
      },
    },
    { loadKind: 'bodyweight' },
  ),
  ...family(['back'], { 'pull-up bar': { 'Weighted Pull-Up': [] } }, { loadKind: 'weighted' }),
  ...family(
    ['back'],
    {
      machine: { 'Assisted Pull-Up': [] },
      band: { 'Band-Assisted Pull-Up': ['Band Pull-Up'] },
    },
    { loadKind: 'assisted' },
  ),
  ...family(['back', 'biceps'], { 'pull-up bar': { 'Chin-Up': [] } }),
  ...family(
    ['back', 'biceps'],
    { 'pull-up bar': { 'Weighted Chin-Up': [] } },
    { loadKind: 'weighted' },
  ),
  ...family(['back', 'biceps'], { machine: { 'Assisted Chin-Up': [] } }, { loadKind: 'assisted' }),
];
