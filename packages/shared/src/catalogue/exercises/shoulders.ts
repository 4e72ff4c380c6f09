import { family } from '../exercise';

export const SHOULDERS = [
  ...family(
    ['shoulders'],
    {
      barbell: {
        'Overhead Press': [
          'Military Press',
          'Strict Press',
          'Strict Military Press',
          'Standing Military Press',
          'Standing Overhead Press',
          'Barbell Shoulder Press',
        ],
        'Paused Overhead Press': [],
      },
    },
    { liftType: 'ohp' },
  ),
  ...family(['shoulders'], {
    barbell: {
      'Seated Overhead Press': ['Seated Military Press', 'Seated Barbell Shoulder Press'],
      'Push Press': [],
      'Z Press': [],
      'Behind-the-Neck Press': [],
      'Landmine Press': ['Single-Arm Landmine Press'],
      'Upright Row': [],
      'Barbell Front Raise': [],
    },
    dumbbell: {
      'Dumbbell Shoulder Press': ['Dumbbell Overhead Press', 'Standing Dumbbell Press'],
      'Seated Dumbbell Press': ['Seated Dumbbell Overhead Press', 'Seated Dumbbell Shoulder Press'],
      'Arnold Press': [],
      'Single-Arm Dumbbell Shoulder Press': ['Single-Arm Standing Dumbbell Press'],
      'Lateral Raise': ['Side Raise', 'Side Lateral Raise'],
      'Seated Lateral Raise': [],
      'Front Raise': [],
      'Dumbbell Reverse Fly': [
        'Dumbbell Rear Delt Fly',
        'Dumbbell Rear Delt Reverse Fly',
        'Rear Delt Raise',
        'Bent-Over Lateral Raise',
      ],
      'Y Raise': [],
      'Chest-Supported Y Raise': [],
      'Chest-Supported Reverse Fly': [],
      'Dumbbell Upright Row': [],
    },
    kettlebell: { 'Kettlebell Press': ['Kettlebell Shoulder Press', 'Kettlebell Overhead Press'] },
    machine: {
      'Machine Shoulder Press': ['Seated Machine Shoulder Press', 'Machine Overhead Press'],
      'Plate-Loaded Shoulder Press': [
        'Plate Machine Shoulder Press',
        'Hammer Strength Shoulder Press',
      ],
      'Smith Machine Overhead Press': ['Smith Machine Shoulder Press'],
      'Machine Lateral Raise': [],
      'Machine Reverse Fly': [
        'Reverse Pec Deck',
        'Machine Rear Delt Fly',
        'Machine Rear Delt Reverse Fly',
      ],
    },
    cable: {
      'Face Pull': ['Rope Face Pull'],
      'Cable Lateral Raise': [],
      'Single-Arm Cable Lateral Raise': [],
      'Cable Front Raise': [],
      'Cable Reverse Fly': ['Cable Rear Delt Fly', 'Cable Rear Delt Reverse Fly'],
      'Single-Arm Cable Reverse Fly': [],
      'Cable Y Raise': ['Standing Cable Y Raise'],
      'Cable Shoulder Press': ['Cable Overhead Press'],
      'Cable Upright Row': [],
    },
    band: { 'Band Lateral Raise': [], 'Band Front Raise': [], 'Band Face Pull': [] },
    bodyweight: { 'Pike Push-Up': [], 'Handstand Push-Up': ['HSPU'] },
    other: {
      'Plate Front Raise': [],
      'Overhead Plate Raise': [],
      'Shoulder Press': [],
      'Reverse Fly': ['Rear Delt Fly'],
      'Log Press': [],
    },
  }),
];
