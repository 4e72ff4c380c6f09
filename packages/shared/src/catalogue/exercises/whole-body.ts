import { family } from '../exercise';

export const WHOLE_BODY = [
  ...family(['legs', 'back'], {
    barbell: {
      Clean: ['Squat Clean'],
      'Power Clean': [],
      'Hang Clean': ['Hang Squat Clean'],
      'Hang Power Clean': [],
      'Clean Pull': [],
      'Snatch Pull': [],
      'Sumo Deadlift High Pull': ['SDHP'],
      'Deadlift High Pull': [],
      'Jump Shrug': [],
    },
    kettlebell: {
      'Kettlebell Swing': ['Russian Kettlebell Swing'],
      'Single-Arm Kettlebell Swing': [],
      'Kettlebell Clean': [],
      'Kettlebell High Pull': [],
    },
  }),
  ...family(['legs', 'back', 'shoulders'], {
    barbell: {
      Snatch: ['Squat Snatch'],
      'Power Snatch': [],
      'Hang Snatch': [],
      'Hang Power Snatch': [],
      'Muscle Snatch': [],
      'Clean and Jerk': ['C&J'],
      'Clean and Press': [],
    },
    dumbbell: { 'Dumbbell Snatch': [] },
    kettlebell: { 'Kettlebell Snatch': [] },
  }),
  ...family(['legs', 'shoulders'], {
    barbell: {
      Thruster: [],
      'Overhead Squat': ['OHS'],
      'Push Jerk': ['Power Jerk'],
      'Split Jerk': [],
      Jerk: [],
      'Snatch Balance': [],
      'Landmine Thruster': ['Landmine Squat and Press'],
    },
    dumbbell: { 'Dumbbell Thruster': [] },
    kettlebell: { 'Kettlebell Thruster': [] },
    other: { 'Wall Ball': ['Wall Ball Shot'] },
  }),
  ...family(['shoulders', 'core'], {
    kettlebell: { 'Turkish Get-Up': ['TGU'], 'Kettlebell Windmill': [] },
  }),
  ...family(['back', 'core'], {
    dumbbell: { "Farmer's Carry": ["Farmer's Walk"] },
    other: { 'Ball Slam': ['Medicine Ball Slam'] },
  }),
  ...family(['back', 'triceps'], { 'pull-up bar': { 'Muscle-Up': ['Bar Muscle-Up'] } }),
  ...family(['legs'], {
    bodyweight: {
      Burpee: [],
      'Box Jump': [],
      'Lateral Box Jump': [],
      'Broad Jump': [],
      'Jumping Lunge': [],
      'High Knees': [],
      'Jump Squat': [],
      'Jumping Jack': [],
    },
    other: { 'Sled Push': ['Prowler Push'], 'Sled Pull': [] },
  }),
  ...family([], { other: { 'Jump Rope': [], 'Double-Under': [] } }, { loadKind: 'bodyweight' }),
  ...family([], { other: { 'Battle Ropes': [] } }, { loadKind: 'timed' }),
];
