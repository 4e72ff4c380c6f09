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
          'Shoulder Press',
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
      'Landmine Press': ['Single-Arm Landmine Press'],
      'Upright Row': [],
      'Barbell Front Raise': [],
    },
    dumbbell: {
      'Dumbbell Shoulder Press': ['Dumbbell Overhead Press'],
      'Seated Dumbbell Press': ['Seated Dumbbell Overhead Press', 'Seated Dumbbell Shoulder Press'],
      'Arnold Press': [],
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
      'Cable Upright Row': [],
    },
    bodyweight: { 'Pike Push-Up': [], 'Handstand Push-Up': ['HSPU'] },
    other: { 'Plate Front Raise': [] },
  }),
];
