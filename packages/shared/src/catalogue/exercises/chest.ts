import { family } from '../exercise';

export const CHEST = [
  ...family(
    ['chest'],
    {
      barbell: {
        'Bench Press': ['Bench', 'Flat Bench Press', 'Flat Bench', 'Competition Bench Press'],
        'Paused Bench Press': ['Paused Bench'],
        'Tempo Bench Press': ['Tempo Bench'],
        'Spoto Press': ['Spoto Bench Press'],
        'Larsen Press': [],
        'Feet-Up Bench Press': [],
        'Wide-Grip Bench Press': [],
      },
    },
    { liftType: 'bench' },
  ),
  ...family(
    ['chest', 'triceps'],
    {
      barbell: { 'Close-Grip Bench Press': ['Close-Grip Bench', 'CGBP'] },
    },
    { liftType: 'bench' },
  ),
  ...family(['chest'], {
    barbell: {
      'Incline Bench Press': ['Incline Bench', 'Incline Barbell Press'],
      'Decline Bench Press': ['Decline Bench'],
      'Floor Press': [],
      'Pin Press': ['Pin Bench Press'],
    },
    dumbbell: {
      'Dumbbell Bench Press': [
        'Dumbbell Bench',
        'Flat Dumbbell Bench Press',
        'Flat Dumbbell Press',
        'Dumbbell Chest Press',
      ],
      'Incline Dumbbell Bench Press': [
        'Incline Dumbbell Press',
        'Incline Dumbbell Bench',
        'Incline Dumbbell Chest Press',
      ],
      'Decline Dumbbell Bench Press': ['Decline Dumbbell Press'],
      'Dumbbell Floor Press': [],
      'Dumbbell Fly': ['Dumbbell Chest Fly', 'Flat Dumbbell Fly'],
      'Incline Dumbbell Fly': ['Incline Dumbbell Chest Fly'],
      'Decline Dumbbell Fly': ['Decline Dumbbell Chest Fly'],
      'Squeeze Press': ['Hex Press'],
    },
    machine: {
      'Machine Chest Press': ['Chest Press', 'Seated Chest Press'],
      'Incline Chest Press': [
        'Incline Machine Press',
        'Incline Hammer Strength Chest Press',
        'Machine Incline Bench Press',
      ],
      'Decline Chest Press': ['Decline Hammer Strength Chest Press', 'Machine Decline Bench Press'],
      'Iso-Lateral Chest Press': ['Hammer Strength Chest Press'],
      'Smith Machine Bench Press': ['Flat Smith Machine Bench Press'],
      'Smith Machine Incline Bench Press': ['Smith Machine Incline Press'],
      'Smith Machine Decline Bench Press': [],
      'Machine Bench Press': [],
      'Machine Chest Fly': ['Chest Fly', 'Machine Fly', 'Seated Machine Fly', 'Pec Fly'],
      'Pec Deck': ['Butterfly', 'Butterfly Pec Deck', 'Pec Deck Fly'],
    },
    cable: {
      'Cable Fly': ['Cable Crossover', 'Cable Fly Crossover', 'Cable Chest Fly'],
      'Low Cable Fly': ['Low Cable Fly Crossover', 'Low Cable Crossover', 'Low-to-High Cable Fly'],
      'Seated Cable Fly': ['Seated Cable Chest Fly'],
      'Cable Chest Press': [],
      'Cable Bench Press': [],
      'Incline Cable Bench Press': [],
      'Incline Cable Fly': [],
      'Single-Arm Cable Fly': ['Single-Arm Cable Crossover'],
    },
    bodyweight: {
      'Push-Up': ['Press-Up'],
      'Incline Push-Up': [],
      'Decline Push-Up': [],
      'Kneeling Push-Up': ['Knee Push-Up'],
      'Clap Push-Up': [],
      'Single-Arm Push-Up': [],
      'Chest Dip': [],
    },
    band: { 'Band Chest Press': [], 'Band Chest Fly': ['Band Fly'], 'Band Push-Up': [] },
    other: { 'Weighted Push-Up': [], 'Weighted Chest Dip': [], 'Plate Press': ['Svend Press'] },
  }),
  ...family(['chest'], { machine: { 'Assisted Chest Dip': [] } }, { loadKind: 'assisted' }),
  ...family(['chest', 'triceps'], { machine: { 'Smith Machine Close-Grip Bench Press': [] } }),
  ...family(['chest', 'back'], { dumbbell: { 'Dumbbell Pullover': [] } }),
];
