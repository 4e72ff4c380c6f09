import { family } from '../exercise';

export const CORE = [
  ...family(['core'], {
    bodyweight: {
      Crunch: ['Ab Crunch'],
      'Bicycle Crunch': [],
      'Oblique Crunch': [],
      'Reverse Crunch': [],
      'Decline Crunch': [],
      'Sit-Up': [],
      'V-Up': [],
      'Lying Leg Raise': ['Flat Leg Raise'],
      'Lying Knee Raise': ['Flat Knee Raise'],
      'Russian Twist': [],
      'Mountain Climber': [],
      'Flutter Kick': [],
      'Dead Bug': [],
      'Bird Dog': [],
    },
    'pull-up bar': {
      'Hanging Leg Raise': [],
      'Hanging Knee Raise': [],
      'Toes-to-Bar': ['T2B', 'TTB'],
    },
    cable: {
      'Cable Crunch': ['Kneeling Cable Crunch', 'Rope Crunch'],
      'Cable Twist': ['Cable Torso Rotation'],
      'Cable Woodchop': ['Woodchop', 'Woodchopper'],
      'Pallof Press': ['Palloff Press', 'Core Palloff Press'],
    },
    machine: { 'Machine Crunch': ['Machine Ab Crunch'], 'Torso Rotation': ['Rotary Torso'] },
    dumbbell: { 'Side Bend': [] },
    other: { 'Weighted Russian Twist': [], 'Weighted Crunch': [], 'Weighted Decline Crunch': [] },
  }),
  ...family(
    ['core'],
    {
      other: {
        'Ab Wheel': ['Ab Roller', 'Ab Wheel Rollout', 'Ab Rollout'],
        "Captain's Chair Knee Raise": ['Parallel Bar Knee Raise'],
        "Captain's Chair Leg Raise": ['Parallel Bar Leg Raise'],
      },
    },
    { loadKind: 'bodyweight' },
  ),
  ...family(
    ['core'],
    {
      bodyweight: {
        Plank: ['Front Plank'],
        'Stability Ball Plank': [],
        'Side Plank': [],
        'Hollow Hold': ['Hollow Body Hold'],
        'L-Sit': ['L-Sit Hold'],
      },
    },
    { loadKind: 'timed' },
  ),
];
